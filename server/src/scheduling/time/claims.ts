import { sessionAt } from '@leeward/core/scheduling/policy';
import { and, countDistinct, eq, gt, lte, or, sql } from 'drizzle-orm';

import { type IContext } from '@/platform/context';
import { instantPlaceholder, only, prepared, preparedWrite, violates } from '@/platform/database/queries';
import { Refusal } from '@/platform/refusal';
import { type ITransaction } from '@/platform/transaction';
import { type TAppointmentRow, type TClaimRow, timeClaims } from '@/scheduling/tables';

import { announceFreeTimes } from './announceFreeTimes';
import { isUnexpired } from './isUnexpired';

export type TSession = Pick<TAppointmentRow, 'id' | 'providerId' | 'clientId' | 'type' | 'startAt'>;

type TClaimKind = TClaimRow['kind'];

const ofClient = eq(timeClaims.clientId, sql.placeholder('clientId'));
const ofAppointment = eq(timeClaims.appointmentId, sql.placeholder('id'));

const insert = preparedWrite('insert_claim', (db, claim: typeof timeClaims.$inferInsert) =>
    db.insert(timeClaims).values(claim),
);

const removeExpired = prepared('remove_expired_claims', (db) =>
    db
        .delete(timeClaims)
        .where(
            and(
                or(eq(timeClaims.providerId, sql.placeholder('providerId')), ofClient),
                lte(timeClaims.expiresAt, instantPlaceholder('now')),
            ),
        ),
);

const remove = prepared('remove_claims', (db) =>
    db.delete(timeClaims).where(and(ofAppointment, sql`${timeClaims.kind} = any(${sql.placeholder('kinds')})`)),
);

const paymentClaim = prepared('payment_claim', (db) =>
    db
        .select()
        .from(timeClaims)
        .where(and(ofAppointment, eq(timeClaims.kind, 'payment'))),
);

const futureCount = prepared('future_appointment_count', (db) =>
    db
        .select({ total: countDistinct(timeClaims.appointmentId) })
        .from(timeClaims)
        .where(and(ofClient, isUnexpired, gt(timeClaims.startAt, instantPlaceholder('now')))),
);

/** Holds a time for both people. Whatever the rules said before, the database has the last word on an overlap. */
export async function claimTime(
    tx: ITransaction,
    kind: TClaimKind,
    session: TSession,
    expiresAt?: number,
): Promise<void> {
    const { id, providerId, clientId, type, startAt } = session;
    await removeExpired(tx.db).execute({ providerId, clientId, now: tx.clock.now() });
    try {
        const endAt = sessionAt(startAt, type).end;
        await insert(tx.db, { appointmentId: id, kind, providerId, clientId, type, startAt, endAt, expiresAt });
    } catch (error) {
        throw violates('exclusion', error) ? new Refusal('slot_taken') : error;
    }
    announceFreeTimes(tx, providerId);
}

/**
 * Frees one of an appointment's claims, or else its own time and any that is proposed. A payment's claim goes only by
 * name: a pending charge is settled through it, even after the appointment has closed.
 */
export async function releaseTime(tx: ITransaction, { id, providerId }: TSession, kind?: TClaimKind): Promise<void> {
    await remove(tx.db).execute({ id, kinds: kind ? [kind] : ['appointment', 'proposal'] });
    announceFreeTimes(tx, providerId);
}

/** The time that is held while a charge for this appointment is pending. */
export async function findUnpaidSession({ db }: IContext, id: string): Promise<TSession | undefined> {
    const [claim] = await paymentClaim(db).execute({ id });
    return (
        claim && {
            id,
            providerId: claim.providerId,
            clientId: claim.clientId,
            type: claim.type,
            startAt: claim.startAt,
        }
    );
}

/** Those scheduled, under a proposal or being paid for, each once. */
export async function countFutureAppointments({ db, clock }: IContext, clientId: string): Promise<number> {
    return only(await futureCount(db).execute({ clientId, now: clock.now() })).total;
}
