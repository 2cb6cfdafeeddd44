import { type TPayment } from '@leeward/core/payments/schemas';

import { findEntry, presentPayment } from '@/payments/ledger';
import { type TLedgerEntry } from '@/payments/tables';
import { type IContext } from '@/platform/context';
import { type TCall } from '@/platform/http/call';
import { Refusal } from '@/platform/refusal';
import { holdAppointment } from '@/scheduling/appointments/access';

import { isKept, refund } from './refunds';

async function readEntry(context: IContext, id: string): Promise<TLedgerEntry> {
    const entry = await findEntry(context, id);
    if (!entry) throw new Refusal('not_found');
    return entry;
}

export async function refundCharge(call: TCall<'refundCharge' | 'refundChargeAsOperator'>): Promise<TPayment> {
    const refundId = await call.once(async (tx, id) => {
        const charge = await readEntry(tx, call.params.id);
        const appointment = await holdAppointment(tx, call, charge.appointmentId);
        const by = { actor: call.caller.role, note: call.body.reason };
        const opened =
            isKept(charge, appointment) &&
            (await refund(tx, appointment, { id, chargeId: charge.id, cause: 'goodwill' }, by));
        if (!opened) throw new Refusal('not_refundable');
    });
    return presentPayment(await readEntry(call, refundId));
}
