import { eq } from 'drizzle-orm';

import { type IContext } from '@/platform/context';
import { findAppointment } from '@/scheduling/appointments/records';
import { appointments } from '@/scheduling/tables';

import { isInProgress, readRoom } from './room';
import { seats } from './tables';

/** True also of a call that has outlived its appointment. */
export async function isInCall(context: IContext, clientId: string): Promise<boolean> {
    const joinedLately = await context.db
        .selectDistinct({ id: appointments.id })
        .from(seats)
        .innerJoin(appointments, eq(appointments.id, seats.appointmentId))
        .where(eq(appointments.clientId, clientId));

    for (const { id } of joinedLately) {
        const appointment = await findAppointment(context, id);
        if (appointment && isInProgress(await readRoom(context, appointment))) return true;
    }
    return false;
}
