import { type TAppointment } from '@leeward/core/scheduling/schemas';

import { type TCall } from '@/platform/http/call';
import { holdAppointment, requireAllowed, showAppointment } from '@/scheduling/appointments/access';
import { closeAsNoShow } from '@/scheduling/lifecycle/close';

export async function markNoShow(call: TCall<'markNoShow'>): Promise<TAppointment> {
    await call.once(async (tx) => {
        const appointment = await holdAppointment(tx, call, call.params.id);
        if (appointment.status === 'no_show') return;
        await requireAllowed(tx, call, 'markNoShow', appointment);
        await closeAsNoShow(tx, appointment);
    });
    return showAppointment(call, call.params.id);
}
