import { type TSlots } from '@leeward/core/scheduling/schemas';
import { slotCalendar } from '@leeward/core/scheduling/slotCalendar';

import { bookableProvider, readCare } from '@/accounts/care';
import { type TCall } from '@/platform/http/call';
import { readAppointment } from '@/scheduling/appointments/access';

import { readSlotRules } from './slotRules';

export async function listSlots(call: TCall<'listSlots'>): Promise<TSlots> {
    const { caller, query } = call;
    const usual =
        caller.role === 'client'
            ? { providerId: bookableProvider(await readCare(call, caller.id)), clientId: caller.id }
            : { providerId: caller.id, clientId: null };
    const seeker = query.moving ? await readAppointment(call, query.moving) : usual;
    const rules = await readSlotRules(call, { ...seeker, type: query.type });
    return slotCalendar(rules, { ...query, timeZone: caller.timeZone });
}
