import { isDeepStrictEqual } from 'node:util';

import { sessionAt } from '@leeward/core/scheduling/policy';
import { type TAvailability } from '@leeward/core/scheduling/schemas';
import { isWithinHours } from '@leeward/core/scheduling/slots';

import { type ICall, type TCall } from '@/platform/http/call';
import { Refusal } from '@/platform/refusal';
import { upToDate } from '@/scheduling/appointments/access';
import { presentAppointments } from '@/scheduling/appointments/present';
import { findComing } from '@/scheduling/appointments/records';
import { availability } from '@/scheduling/tables';

import { announceFreeTimes } from './announceFreeTimes';
import { lockProvider } from './locks';
import { readHours } from './readHours';

export async function getAvailability(call: ICall): Promise<TAvailability> {
    const { id, timeZone } = call.caller;
    const { hours, version } = await readHours(call, id);

    const coming = await findComing(call, call.caller);
    const outside = await upToDate(
        call,
        coming.filter(({ startAt, type }) => !isWithinHours({ hours, timeZone }, sessionAt(startAt, type))),
    );
    return {
        ...hours,
        version,
        timeZone,
        outside: presentAppointments(call, outside),
    };
}

export async function setAvailability(call: TCall<'setAvailability'>): Promise<TAvailability> {
    const providerId = call.caller.id;
    const { version: versionSeen, ...hours } = call.body;

    await call.transaction(async (tx) => {
        await lockProvider(tx, providerId);
        const stored = await readHours(tx, providerId);
        if (versionSeen !== undefined && versionSeen !== stored.version) {
            // A repeat after a lost reply names the old version too.
            if (isDeepStrictEqual(stored.hours, hours)) return;
            throw new Refusal('hours_changed');
        }

        const changed = { hours, version: stored.version + 1 };
        await tx.db
            .insert(availability)
            .values({ ...changed, providerId })
            .onConflictDoUpdate({ target: availability.providerId, set: changed });
        announceFreeTimes(tx, providerId);
    });
    return getAvailability(call);
}
