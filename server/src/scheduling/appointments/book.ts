import { MAX_FUTURE_APPOINTMENTS } from '@leeward/core/scheduling/policy';
import { type TAppointment } from '@leeward/core/scheduling/schemas';

import { bookableProvider, readCare } from '@/accounts/care';
import { readPrices } from '@/payments/billing';
import { type TCall } from '@/platform/http/call';
import { Refusal } from '@/platform/refusal';
import { placeAppointment } from '@/scheduling/lifecycle/place';
import { awaitCharge, holdForPayment } from '@/scheduling/money/charges';
import { requireShownAmount } from '@/scheduling/money/shownAmount';
import { countFutureAppointments } from '@/scheduling/time/claims';
import { lockSchedules } from '@/scheduling/time/locks';
import { readSlotRules, requireSlot } from '@/scheduling/time/slotRules';

import { showAppointment } from './access';

export async function bookAppointment(call: TCall<'bookAppointment'>): Promise<TAppointment> {
    const clientId = call.caller.id;
    const { type, shownChargeCents } = call.body;
    const startAt = Date.parse(call.body.startAt);

    const bookingId = await call.once(async (tx, id) => {
        const providerId = bookableProvider(await readCare(tx, clientId));
        const session = { id, providerId, clientId, type, startAt };
        await lockSchedules(tx, session);

        // The client may have been reassigned while this waited for the locks.
        const care = await readCare(tx, clientId);
        if (bookableProvider(care) !== providerId) throw new Refusal('slot_not_offered');
        if ((await countFutureAppointments(tx, clientId)) >= MAX_FUTURE_APPOINTMENTS) {
            throw new Refusal('too_many_appointments', { limit: MAX_FUTURE_APPOINTMENTS });
        }
        requireSlot(await readSlotRules(tx, session), startAt);

        const amountCents = (await readPrices(tx, care))[type];
        requireShownAmount(shownChargeCents, amountCents);
        if (amountCents === 0) await placeAppointment(tx, session);
        else await holdForPayment(tx, session, { id, amountCents, cause: 'booking' });
    });

    await awaitCharge(call, bookingId);
    return showAppointment(call, bookingId);
}
