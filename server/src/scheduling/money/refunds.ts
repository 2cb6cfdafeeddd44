import { type TRefundCause } from '@leeward/core/payments/schemas';
import { isOpen } from '@leeward/core/scheduling/states';

import { type INewRefund, openRefund } from '@/payments/openRefund';
import { type TLedgerEntry } from '@/payments/tables';
import { type ITransaction } from '@/platform/transaction';
import { type IHappening, record } from '@/scheduling/lifecycle/history';
import { type TAppointmentRow } from '@/scheduling/tables';

/** A charge that was taken, and is not the payment for a session still to come. */
export function isKept({ id, kind, status }: TLedgerEntry, appointment: TAppointmentRow): boolean {
    return kind === 'charge' && status === 'succeeded' && !(isOpen(appointment) && appointment.paymentId === id);
}

/** Returns nothing if that charge has been refunded already. */
export async function refund(
    tx: ITransaction,
    appointment: TAppointmentRow,
    request: INewRefund,
    by: Pick<IHappening, 'actor' | 'note'> = { actor: 'system' },
): Promise<TLedgerEntry | undefined> {
    const entry = await openRefund(tx, request, appointment.providerId);
    if (entry) await record(tx, appointment, { ...by, kind: 'refund_issued', amountCents: entry.amountCents });
    return entry;
}

/** Refunds the charge for the appointment's present time. A copay forfeited by an earlier late move stays kept. */
export async function refundCopay(tx: ITransaction, appointment: TAppointmentRow, cause: TRefundCause): Promise<void> {
    if (appointment.paymentId) await refund(tx, appointment, { chargeId: appointment.paymentId, cause });
}
