import { randomUUID } from 'node:crypto';

import { type TAppointmentType } from '@leeward/core/scheduling/policy';
import { can } from '@leeward/core/scheduling/states';
import { type IInterval } from '@leeward/core/time/intervals';
import { DAY, DAYS_PER_WEEK, HOUR, weekdayOf } from '@leeward/core/time/units';
import { zoneNamed } from '@leeward/core/time/zone';
import { findComing, findInRange, type IAppointmentRecord } from '@leeward/server/scheduling/appointments/records';
import { closeAsCancelled } from '@leeward/server/scheduling/lifecycle/close';
import { openProposal } from '@leeward/server/scheduling/proposals/propose';
import { addRating } from '@leeward/server/scheduling/sessions/rateSession';

import { SAMPLE_ZONE, type TSampleIds } from './people';
import { actOn, attend, bookWithin, findFreeStart } from './sessions';
import { type IStage } from './stage';

interface IHabit {
    client: keyof TSampleIds;
    type: TAppointmentType;
    weekday: number;
    hour: number;
}

const HABITS: IHabit[] = [
    { client: 'sam', type: 'therapy50', weekday: 4, hour: 10 },
    { client: 'priya', type: 'checkin25', weekday: 4, hour: 9 },
    { client: 'jordan', type: 'therapy50', weekday: 4, hour: 13 },
    { client: 'alex', type: 'therapy50', weekday: 2, hour: 15.25 },
];

/** How the weeks before this one went, oldest first. */
const PAST_WEEKS = [
    { stars: 4, comment: 'I was nervous, but it was easier to talk than I expected.' },
    { stars: 5, comment: '' },
    'cancelled',
    { stars: 5, comment: 'The breathing exercise helped on the train this week.' },
    { stars: 4, comment: '' },
] as const;

const zone = zoneNamed(SAMPLE_ZONE);

/** From `hour` until the evening, some days from today. */
function daytime({ now }: IStage, daysAhead: number, hour = 10): IInterval {
    const day = zone.wallTimeAt(now).day + daysAhead;
    return { start: zone.instantAt(day, hour * 60), end: zone.instantAt(day, 19 * 60) };
}

function usualTime(stage: IStage, { weekday, hour }: IHabit, weeksAhead: number): IInterval {
    return daytime(stage, weekday - weekdayOf(zone.wallTimeAt(stage.now).day) + weeksAhead * DAYS_PER_WEEK, hour);
}

function pastOf({ context, now }: IStage, id: string): Promise<IAppointmentRecord[]> {
    return findInRange(context, { id, role: 'client' }, { after: [0, id], until: now, clientId: null, limit: 1000 });
}

async function writeHistory(stage: IStage, habit: IHabit): Promise<void> {
    for (const [index, week] of PAST_WEEKS.entries()) {
        const session = await bookWithin(
            stage,
            stage.people[habit.client],
            habit.type,
            usualTime(stage, habit, index - PAST_WEEKS.length),
        );
        if (!session) continue;
        if (week === 'cancelled') {
            await actOn(stage, session, session.startAt - 3 * DAY, (tx, held) =>
                closeAsCancelled(tx, held, { actor: 'client', isLate: false }),
            );
        } else {
            await attend(stage, session);
            await actOn(stage, session, session.startAt + 2 * HOUR, (tx, held) =>
                addRating(tx, held, { ...week, id: randomUUID() }),
            );
        }
    }
}

/** Sam has a session to rate, one inside 24 hours, and a proposal to answer, and still has room to book. */
async function giveSamThingsToTry(stage: IStage): Promise<void> {
    const {
        context,
        now,
        people: { sam },
    } = stage;
    const coming = await findComing(context, { id: sam, role: 'client' });

    if (!(await pastOf(stage, sam)).some((past) => can('rate', past, 'client', now))) {
        const recent = await bookWithin(stage, sam, 'checkin25', daytime(stage, -3));
        if (recent) await attend(stage, recent);
    }
    if (!coming.some(({ startAt }) => now + HOUR < startAt && startAt < now + DAY)) {
        await bookWithin(stage, sam, 'therapy50', { start: now + 3 * HOUR, end: now + 23 * HOUR });
    }
    if (!coming.some(({ proposal }) => proposal)) {
        const session = await bookWithin(stage, sam, 'therapy50', daytime(stage, 8));
        const proposed = await findFreeStart(stage, sam, 'therapy50', daytime(stage, 9, 11));
        if (session && proposed)
            await actOn(stage, session, now - HOUR, (tx, held) => openProposal(tx, held, randomUUID(), proposed));
    }
}

export async function topUpAppointments(stage: IStage): Promise<void> {
    for (const habit of HABITS) {
        const id = stage.people[habit.client];
        if ((await pastOf(stage, id)).length === 0) await writeHistory(stage, habit);
        if (habit.client === 'sam' || (await findComing(stage.context, { id, role: 'client' })).length > 0) continue;

        const weeks = [0, 1]
            .map((weeksAhead) => usualTime(stage, habit, weeksAhead))
            .filter(({ start }) => start > stage.now);
        for (const week of weeks) await bookWithin(stage, id, habit.type, week);
    }
    await giveSamThingsToTry(stage);
}
