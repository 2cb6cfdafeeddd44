import { type TAppointment } from '@leeward/core/scheduling/schemas';

import { type TCall } from '@/platform/http/call';
import { holdAppointment, requireAllowed, showAppointment } from '@/scheduling/appointments/access';
import { announce } from '@/scheduling/lifecycle/history';
import { earlierAlerts } from '@/scheduling/tables';

import { dropEarlierAlert, findEarlierStarts } from './alerts';

export async function setEarlierAlert(call: TCall<'setEarlierAlert'>): Promise<TAppointment> {
    const { id } = call.params;

    await call.transaction(async (tx) => {
        const appointment = await holdAppointment(tx, call, id);
        if (call.body.enabled) {
            await requireAllowed(tx, call, 'move', appointment);
            const knownStarts = await findEarlierStarts(tx, appointment);
            await tx.db
                .insert(earlierAlerts)
                .values({ appointmentId: id, providerId: appointment.providerId, knownStarts })
                .onConflictDoNothing();
        } else {
            await dropEarlierAlert(tx, appointment);
        }
        announce(tx, appointment);
    });
    return showAppointment(call, id);
}
