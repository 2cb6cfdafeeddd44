import { type TAppointment } from '@leeward/core/scheduling/schemas';
import { cancelTerms } from '@leeward/core/scheduling/terms';
import { inArray } from 'drizzle-orm';

import { type ICall, type TCall } from '@/platform/http/call';
import { Refusal } from '@/platform/refusal';
import { type ITransaction } from '@/platform/transaction';
import { closeAsCancelled } from '@/scheduling/lifecycle/close';
import { requireShownAmount } from '@/scheduling/money/shownAmount';
import { appointments } from '@/scheduling/tables';

import { holdAppointment, requireAllowed, showAppointment } from './access';

async function cancel(
    tx: ITransaction,
    call: ICall,
    id: string,
    { shownRefundCents, note }: TCall<'cancelAppointment'>['body'],
): Promise<void> {
    const { role } = call.caller;
    const appointment = await holdAppointment(tx, call, id);
    if (appointment.status === `cancelled_${role}`) return;
    await requireAllowed(tx, call, 'cancel', appointment);

    const { isLate, refundCents } = cancelTerms(appointment, role, tx.clock.now());
    requireShownAmount(shownRefundCents, refundCents);
    await closeAsCancelled(tx, appointment, { actor: role, isLate, note });
}

export async function cancelAppointment(call: TCall<'cancelAppointment'>): Promise<TAppointment> {
    await call.once((tx) => cancel(tx, call, call.params.id, call.body));
    return showAppointment(call, call.params.id);
}

export async function cancelAppointments(call: TCall<'cancelAppointments'>): Promise<void> {
    const { appointmentIds, note } = call.body;
    await call.once(async (tx) => {
        // In the order of their clients, so that two providers who share some cannot deadlock.
        const found = await tx.db
            .select({ id: appointments.id })
            .from(appointments)
            .where(inArray(appointments.id, appointmentIds))
            .orderBy(appointments.clientId);
        if (found.length < new Set(appointmentIds).size) throw new Refusal('not_found');
        for (const { id } of found) await cancel(tx, call, id, { note });
    });
}
