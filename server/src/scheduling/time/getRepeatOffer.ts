import { findRepeat } from '@leeward/core/scheduling/repeat';
import { toIso } from '@leeward/core/time/units';

import { bookableProvider, readCare } from '@/accounts/care';
import { type TCall, type TReplyTo } from '@/platform/http/call';
import { readAppointment } from '@/scheduling/appointments/access';
import { findComing } from '@/scheduling/appointments/records';

import { readSlotRules } from './slotRules';

export async function getRepeatOffer(call: TCall<'getRepeatOffer'>): Promise<TReplyTo<'getRepeatOffer'>> {
    const { type, startAt, clientId } = await readAppointment(call, call.params.id);
    const providerId = bookableProvider(await readCare(call, clientId));
    const rules = await readSlotRules(call, { providerId, clientId, type });
    const booked = (await findComing(call, call.caller))
        .filter((each) => each.type === type)
        .map((each) => each.startAt);

    const { sameTime, nearest } = findRepeat(rules, { startAt, timeZone: call.caller.timeZone, booked });
    return { sameTime: toIso(sameTime), nearest: nearest.map((start) => toIso(start)) };
}
