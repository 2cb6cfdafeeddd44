import { APPOINTMENT_TYPES, sessionAt } from '@leeward/core/scheduling/policy';
import { can, isOpen } from '@leeward/core/scheduling/states';
import { overlaps } from '@leeward/core/time/intervals';
import { HOUR, MINUTE } from '@leeward/core/time/units';
import { findInRange, type IAppointmentRecord } from '@leeward/server/scheduling/appointments/records';
import { closeAsCancelled } from '@leeward/server/scheduling/lifecycle/close';

import { actOn, bookAt, hasRoomToSpare } from './sessions';
import { type IStage } from './stage';

type TTiming = Pick<IAppointmentRecord, 'startAt' | 'type'>;

const STEP = 5 * MINUTE;
/** The start, in steps from the last one that passed. A session that has begun does not count towards the cap. */
const SOON = [2, 1];
const BEGUN = [0, -1, -2, -3];

const clash = (a: TTiming, b: TTiming): boolean => overlaps(sessionAt(a.startAt, a.type), sessionAt(b.startAt, b.type));

/** Sam has a session that can be joined now. Another sample client's gives way to it, but only if it has to. */
export async function topUpVideo(stage: IStage): Promise<void> {
    const { context, now, people } = stage;
    const { sam, maya } = people;
    const around = await findInRange(
        context,
        { id: maya, role: 'provider' },
        { after: [now - 2 * HOUR, maya], until: now + 2 * HOUR, clientId: null, limit: 100 },
    );
    const taken = around.filter(isOpen);
    if (taken.some((each) => each.clientId === sam && can('join', each, 'client', now))) return;

    const kept = taken.filter(({ clientId }) => clientId === sam || !Object.values(people).includes(clientId));
    const steps = (await hasRoomToSpare(stage, sam)) ? [...SOON, ...BEGUN] : BEGUN;
    const timings = steps.flatMap((step) =>
        APPOINTMENT_TYPES.map((type) => ({ type, startAt: (Math.floor(now / STEP) + step) * STEP })),
    );
    const firstClearOf = (others: TTiming[]): TTiming | undefined =>
        timings.find((each) => !others.some((other) => clash(each, other)));
    const timing = firstClearOf(taken) ?? firstClearOf(kept);
    if (!timing) return;

    for (const other of taken.filter((each) => clash(each, timing)))
        await actOn(stage, other, Math.min(now, other.startAt), (tx, held) =>
            closeAsCancelled(tx, held, { actor: 'provider', isLate: false }),
        );
    await bookAt(stage, sam, timing.type, timing.startAt);
}
