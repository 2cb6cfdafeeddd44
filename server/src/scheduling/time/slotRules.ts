import { NO_HOURS } from '@leeward/core/scheduling/hours';
import { BOOKING_HORIZON, BOOKING_LEAD, type TAppointmentType } from '@leeward/core/scheduling/policy';
import { type ISlotRules, slotObstacle } from '@leeward/core/scheduling/slots';
import { type IInterval } from '@leeward/core/time/intervals';
import { DAY, HOUR } from '@leeward/core/time/units';
import { and, type Column, eq, or, sql, type SQL } from 'drizzle-orm';

import { users } from '@/accounts/tables';
import { type IContext } from '@/platform/context';
import { only, prepared } from '@/platform/database/queries';
import { Refusal } from '@/platform/refusal';
import { availability, timeClaims } from '@/scheduling/tables';

import { isUnexpired } from './isUnexpired';

/** An appointment that needs a time. It has an `id` if it exists already, and then its own time counts as free. */
interface ITimeSeeker {
    id?: string;
    providerId: string;
    clientId: string | null;
    type: TAppointmentType;
}

const milliseconds = (column: Column): SQL => sql`round(date_part('epoch', ${column}) * 1000)`;

const scheduleOf = prepared('schedule', (db) => {
    const busy = db
        .select({
            intervals: sql`json_agg(json_build_object('start', ${milliseconds(timeClaims.startAt)}, 'end', ${milliseconds(timeClaims.endAt)}))`,
        })
        .from(timeClaims)
        .where(
            and(
                or(
                    eq(timeClaims.providerId, sql.placeholder('providerId')),
                    eq(timeClaims.clientId, sql.placeholder('clientId')),
                ),
                sql`${timeClaims.appointmentId} is distinct from ${sql.placeholder('id')}`,
                isUnexpired,
            ),
        );
    return db
        .select({ timeZone: users.timeZone, hours: availability.hours, busy: sql<IInterval[] | null>`${busy}` })
        .from(users)
        .leftJoin(availability, eq(availability.providerId, users.id))
        .where(eq(users.id, sql.placeholder('providerId')));
});

export async function readSlotRules(
    { db, clock }: IContext,
    { id, providerId, clientId, type }: ITimeSeeker,
): Promise<ISlotRules> {
    const now = clock.now();
    const { timeZone, hours, busy } = only(await scheduleOf(db).execute({ id: id ?? null, providerId, clientId, now }));
    return { timeZone, hours: hours ?? NO_HOURS, busy: busy ?? [], type, now, lead: BOOKING_LEAD };
}

export function requireSlot(rules: ISlotRules, startAt: number): void {
    const obstacle = slotObstacle(rules, startAt);
    if (obstacle) throw new Refusal(obstacle, { hours: rules.lead / HOUR, days: BOOKING_HORIZON / DAY });
}
