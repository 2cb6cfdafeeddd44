import { type TAppointment } from '@leeward/core/scheduling/schemas';
import { moveTerms } from '@leeward/core/scheduling/terms';

import { bookableProvider, readCare } from '@/accounts/care';
import { type TCall } from '@/platform/http/call';
import { moveByClient } from '@/scheduling/lifecycle/place';
import { awaitCharge, holdForPayment } from '@/scheduling/money/charges';
import { requireShownAmount } from '@/scheduling/money/shownAmount';
import { readSlotRules, requireSlot } from '@/scheduling/time/slotRules';

import { holdAppointment, requireAllowed, showAppointment } from './access';

export async function moveAppointment(call: TCall<'moveAppointment'>): Promise<TAppointment> {
    const startAt = Date.parse(call.body.startAt);

    const moveId = await call.once(async (tx, id) => {
        const appointment = await holdAppointment(tx, call, call.params.id);
        await requireAllowed(tx, call, 'move', appointment);
        if (startAt === appointment.startAt) return;

        bookableProvider(await readCare(tx, appointment.clientId));
        requireSlot(await readSlotRules(tx, appointment), startAt);

        const amountCents = moveTerms(appointment, tx.clock.now()).chargeCents;
        requireShownAmount(call.body.shownChargeCents, amountCents);
        if (amountCents === 0) await moveByClient(tx, appointment, startAt);
        else await holdForPayment(tx, { ...appointment, startAt }, { id, amountCents, cause: 'late_move' });
    });

    await awaitCharge(call, moveId);
    return showAppointment(call, call.params.id);
}
