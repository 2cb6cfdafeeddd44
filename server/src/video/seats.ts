import { DAY } from '@leeward/core/time/units';
import { and, desc, eq, getTableColumns, isNull, lt, sql, type SQL } from 'drizzle-orm';

import { newToken } from '@/auth/signIns';
import { signIns } from '@/auth/tables';
import { type IContext } from '@/platform/context';
import { prepared } from '@/platform/database/queries';
import { type ISignedInUser } from '@/platform/http/call';
import { type TAppointmentRow } from '@/scheduling/tables';

import { seats } from './tables';

export type TSeat = typeof seats.$inferSelect & { userId: string; signedOutAt: number | null };
type TSeatChange = Partial<Pick<TSeat, 'lineId' | 'vacated'>>;

const digestOf = ({ keyring }: IContext, token: string): Buffer => keyring.digest('room', token);

function finder(name: string, condition: SQL): (context: IContext, key: unknown) => Promise<TSeat[]> {
    const query = prepared(name, (db) =>
        db
            .select({ ...getTableColumns(seats), userId: signIns.userId, signedOutAt: signIns.endedAt })
            .from(seats)
            .innerJoin(signIns, eq(signIns.id, seats.signInId))
            .where(condition)
            .orderBy(desc(seats.id)),
    );
    return ({ db }, key) => query(db).execute({ key });
}

const byDigest = finder('seat_by_token', eq(seats.tokenDigest, sql.placeholder('key')));

/** An appointment's, newest first. */
export const findSeats = finder('seats_of_appointment', eq(seats.appointmentId, sql.placeholder('key')));

export async function findSeat(context: IContext, token: string): Promise<TSeat | undefined> {
    return (await byDigest(context, digestOf(context, token)))[0];
}

/** Returns the seat's token, of which only a digest is kept. */
export async function reserveSeat(
    context: IContext,
    { id: appointmentId, revision }: TAppointmentRow,
    { role, signInId }: ISignedInUser,
): Promise<string> {
    const token = newToken();
    const seat = { appointmentId, revision, role, signInId, tokenDigest: digestOf(context, token) };
    await context.db.insert(seats).values({ ...seat, seenAt: context.clock.now() });
    return token;
}

/** The same person's earlier seats go only now, so that a second device that never connects cuts no call short. */
export async function takeSeat({ db, clock }: IContext, seat: TSeat, pageId: string, lineId: string): Promise<void> {
    const isEarlier = [eq(seats.appointmentId, seat.appointmentId), eq(seats.role, seat.role), lt(seats.id, seat.id)];
    await db
        .update(seats)
        .set({ vacated: 'replaced' })
        .where(and(...isEarlier, isNull(seats.vacated)));
    await db.update(seats).set({ pageId, lineId, seenAt: clock.now() }).where(eq(seats.id, seat.id));
}

/** Notes that the line was alive just now. A line that has lost its seat to a newer one changes nothing. */
export async function touchSeat(
    { db, clock }: IContext,
    { id }: TSeat,
    lineId: string,
    change: TSeatChange = {},
): Promise<void> {
    await db
        .update(seats)
        .set({ ...change, seenAt: clock.now() })
        .where(and(eq(seats.id, id), eq(seats.lineId, lineId)));
}

export async function forgetOldSeats({ db, clock }: IContext): Promise<void> {
    await db.delete(seats).where(lt(seats.seenAt, clock.now() - DAY));
}
