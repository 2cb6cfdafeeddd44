import { type TCall, type TReplyTo } from '@/platform/http/call';
import { readAppointment } from '@/scheduling/appointments/access';

import { isInProgress, isOtherPresent, readRoom } from './room';

export async function getCall(call: TCall<'getCall'>): Promise<TReplyTo<'getCall'>> {
    const room = await readRoom(call, await readAppointment(call, call.params.id));
    return { isOtherPresent: isOtherPresent(call.caller.role, room), isInProgress: isInProgress(room) };
}
