import { type TAppointment } from '@leeward/core/scheduling/schemas';
import { eq } from 'drizzle-orm';

import { type TCall } from '@/platform/http/call';
import { holdAppointment, requireAllowed, showAppointment } from '@/scheduling/appointments/access';
import { closeAsCompleted } from '@/scheduling/lifecycle/close';
import { announce } from '@/scheduling/lifecycle/history';
import { appointments } from '@/scheduling/tables';

export async function endSession(call: TCall<'endSession'>): Promise<TAppointment> {
    const { id } = call.params;

    await call.once(async (tx) => {
        const appointment = await holdAppointment(tx, call, id);
        if (appointment.endedAt !== null) return;

        const now = tx.clock.now();
        const hasOutlivedClock = appointment.status === 'completed' && appointment.providerJoined;
        if (!hasOutlivedClock) {
            await requireAllowed(tx, call, 'end', appointment);
            await closeAsCompleted(tx, appointment, 'provider', now);
        }
        await tx.db.update(appointments).set({ endedAt: now }).where(eq(appointments.id, id));
        announce(tx, appointment);
    });
    return showAppointment(call, id);
}
