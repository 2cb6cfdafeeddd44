/**
 * Claim, charge, confirm. The time and the intent to charge are committed first, and the gateway is called outside any
 * transaction. Whoever first learns the outcome, the request or the job behind it, records it and acts on it together.
 */

import { isOpen } from '@leeward/core/scheduling/states';
import { SECOND } from '@leeward/core/time/units';
import { and, eq } from 'drizzle-orm';

import { findEntry, recordOutcome } from '@/payments/ledger';
import { type INewCharge, openCharge } from '@/payments/openCharge';
import { type TChargeOutcome } from '@/payments/processor';
import { processorOf } from '@/payments/processors';
import { ledger, type TLedgerEntry } from '@/payments/tables';
import { type IContext } from '@/platform/context';
import { type IJob } from '@/platform/jobs/job';
import { Refusal } from '@/platform/refusal';
import { OUTGOING_TIMEOUT } from '@/platform/tls/outgoing';
import { inTransaction, type ITransaction } from '@/platform/transaction';
import { lockAndCatchUp } from '@/scheduling/lifecycle/catchUp';
import { moveByClient, placeAppointment } from '@/scheduling/lifecycle/place';
import { sendDeclineNoticeJob } from '@/scheduling/notices/declineNotice';
import { claimTime, findUnpaidSession, releaseTime, type TSession } from '@/scheduling/time/claims';
import { lockSchedules } from '@/scheduling/time/locks';

import { refund } from './refunds';

async function confirmLateMove(tx: ITransaction, session: TSession, charge: TLedgerEntry): Promise<void> {
    const appointment = await lockAndCatchUp(tx, session);
    const isUnderWay = appointment.clientJoined && tx.clock.now() >= appointment.startAt;
    // The gateway can answer so late that the session has gone ahead at its old time.
    if (isOpen(appointment) && !isUnderWay) await moveByClient(tx, appointment, session.startAt, charge);
    else await refund(tx, appointment, { chargeId: charge.id, cause: 'move_lapsed' });
}

async function settle(context: IContext, charge: TLedgerEntry, by: 'request' | 'job'): Promise<TChargeOutcome> {
    if (charge.status !== 'pending') return charge.status;
    const outcome = await processorOf(context, charge).charge(charge);

    await inTransaction(context, async (tx) => {
        const session = await findUnpaidSession(tx, charge.appointmentId);
        if (!session) return;
        await lockSchedules(tx, session);
        if (!(await recordOutcome(tx, charge, outcome))) return;

        await releaseTime(tx, session, 'payment');
        if (outcome === 'succeeded') {
            await (charge.cause === 'booking' ? placeAppointment : confirmLateMove)(tx, session, charge);
        } else if (by === 'job') {
            // The client last heard that the time was held for them, and no reply will tell them otherwise.
            tx.enqueue(sendDeclineNoticeJob, { clientId: session.clientId, startAt: session.startAt });
        }
    });
    return outcome;
}

export const settleChargeJob: IJob<{ chargeId: string }> = {
    kind: 'settleCharge',
    async run(context, { chargeId }) {
        const charge = await findEntry(context, chargeId);
        if (charge) await settle(context, charge, 'job');
    },
};

export async function holdForPayment(
    tx: ITransaction,
    session: TSession,
    charge: Pick<INewCharge, 'id' | 'amountCents' | 'cause'>,
): Promise<void> {
    await openCharge(tx, { ...charge, clientId: session.clientId, appointmentId: session.id });
    await claimTime(tx, 'payment', session);
    tx.enqueue(settleChargeJob, { chargeId: charge.id }, { runAt: tx.clock.now() + OUTGOING_TIMEOUT + SECOND });
}

/** Sees an operation's charge through, if it has one, and refuses unless it bought what it was for. */
export async function awaitCharge(context: IContext, operationId: string): Promise<void> {
    const charge = await findEntry(context, operationId);
    if (!charge) return;

    const outcome = await settle(context, charge, 'request').catch((error: unknown) => {
        context.log.warn({ error, chargeId: charge.id }, 'The outcome of a charge is not known yet');
        throw new Refusal('payment_pending');
    });
    if (outcome === 'declined') throw new Refusal('card_declined');

    const lapsed = and(eq(ledger.chargeId, charge.id), eq(ledger.cause, 'move_lapsed'));
    if (charge.cause === 'late_move' && (await context.db.$count(ledger, lapsed)) > 0) throw new Refusal('move_lapsed');
}
