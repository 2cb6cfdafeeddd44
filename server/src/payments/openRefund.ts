import { type TRefundCause } from '@leeward/core/payments/schemas';

import { type IJob } from '@/platform/jobs/job';
import { toUser } from '@/platform/live/channels';
import { inTransaction, type ITransaction } from '@/platform/transaction';

import { addEntry, findEntry, recordOutcome } from './ledger';
import { processorOf } from './processors';
import { type TLedgerEntry } from './tables';

export interface INewRefund {
    id?: string;
    chargeId: string;
    cause: TRefundCause;
}

export const sendRefundJob: IJob<{ refundId: string; providerId: string }> = {
    kind: 'sendRefund',
    async run(context, { refundId, providerId }) {
        const refund = await findEntry(context, refundId);
        if (refund?.status !== 'pending') return;

        await processorOf(context, refund).refund(refund);
        await inTransaction(context, async (tx) => {
            await recordOutcome(tx, refund, 'succeeded');
            for (const userId of [refund.clientId, providerId])
                tx.publish(toUser(userId), { topic: 'appointments', id: refund.appointmentId });
        });
    },
};

/**
 * Refunds a charge in full, through the outbox, so that a gateway that is down delays the refund and nothing else.
 * Returns nothing if the charge was never taken, or has been refunded already.
 */
export async function openRefund(
    tx: ITransaction,
    request: INewRefund,
    providerId: string,
): Promise<TLedgerEntry | undefined> {
    const charge = await findEntry(tx, request.chargeId);
    if (charge?.kind !== 'charge' || charge.status !== 'succeeded') return undefined;

    const { clientId, appointmentId, amountCents, method, card } = charge;
    const refund = await addEntry(tx, {
        ...request,
        kind: 'refund',
        clientId,
        appointmentId,
        amountCents,
        method,
        card,
    });
    if (!refund) return undefined;

    tx.enqueue(sendRefundJob, { refundId: refund.id, providerId });
    tx.publish(toUser(clientId), { topic: 'billing', id: refund.id });
    return refund;
}
