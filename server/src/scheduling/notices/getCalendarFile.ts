import { type TCall } from '@/platform/http/call';
import { readAppointment } from '@/scheduling/appointments/access';

import { calendarFile } from './calendarFile';

export async function getCalendarFile(call: TCall<'getCalendarFile'>): Promise<void> {
    const { content } = calendarFile(call, await readAppointment(call, call.params.id), call.caller);
    call.response.attachment('appointment.ics').send(content);
}
