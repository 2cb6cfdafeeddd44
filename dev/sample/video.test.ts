import { MAX_FUTURE_APPOINTMENTS } from '@leeward/core/scheduling/policy';
import { can, isOpen, stateOf } from '@leeward/core/scheduling/states';
import { HOUR, MINUTE } from '@leeward/core/time/units';
import { openClinic } from '@leeward/test/support/clinic';
import { feb } from '@leeward/test/support/scheduling';
import { expect, test } from 'vitest';

import { ensurePeople, PEOPLE } from './people';
import { topUpSampleClinic } from './topUp';

const clinic = await openClinic();

test('after every start, Sam can join a session now and has room to book another', async () => {
    const { clock } = clinic.standIn;
    // The third start falls in another client's hour.
    let now = Date.parse(feb(4, '07:02'));
    for (const pause of [0, 2 * MINUTE, 6 * HOUR, 70 * MINUTE, 3 * HOUR, 20 * HOUR]) {
        now += pause;
        await clinic.setClock(now);
        await topUpSampleClinic(clinic.context, { ...clock, hold: (instant) => clock.hold(instant ?? now) });

        const sam = clinic.as({ ...PEOPLE.sam, id: (await ensurePeople(clinic.context)).sam });
        const { items } = await sam.listAppointments();
        const future = items.filter((each) => isOpen(each) && Date.parse(each.startAt) > now);
        expect(items.filter((each) => can('join', stateOf(each), 'client', now))).toHaveLength(1);
        expect(future.length).toBeLessThan(MAX_FUTURE_APPOINTMENTS);

        const { proposal } = future.find((each) => each.proposal) ?? {};
        if (proposal) await sam.declineProposal({ params: proposal, body: {} });
    }
});
