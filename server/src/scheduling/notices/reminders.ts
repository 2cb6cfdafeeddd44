import { freeUntil } from '@leeward/core/scheduling/deadlines';
import { REMINDER_LEADS } from '@leeward/core/scheduling/policy';
import { isOpen } from '@leeward/core/scheduling/states';

import { sendNotice } from '@/accounts/notices';
import { type IJob } from '@/platform/jobs/job';
import { type ITransaction } from '@/platform/transaction';
import { findAppointment } from '@/scheduling/appointments/records';
import { type TAppointmentRow } from '@/scheduling/tables';

import { composeNotice } from './compose';

export const sendReminderJob: IJob<{ appointmentId: string; revision: number; usefulUntil: number }> = {
    kind: 'sendReminder',
    async run(context, { appointmentId, revision, usefulUntil }) {
        if (context.clock.now() >= usefulUntil) return;
        const appointment = await findAppointment(context, appointmentId);
        if (appointment?.revision !== revision || !isOpen(appointment)) return;
        await sendNotice(
            context,
            appointment.clientId,
            (to) => composeNotice(context, to, 'reminder', appointment),
            'reminders',
        );
    },
};

/** A reminder belongs to one revision, so a move or a cancellation silences it without having to find it. */
export function queueReminders(tx: ITransaction, { id, revision, startAt }: TAppointmentRow): void {
    const reminders = [
        { runAt: startAt - REMINDER_LEADS.early, usefulUntil: freeUntil(startAt) },
        { runAt: startAt - REMINDER_LEADS.soon, usefulUntil: startAt },
    ];
    for (const { runAt, usefulUntil } of reminders) {
        if (runAt > tx.clock.now())
            tx.enqueue(sendReminderJob, { appointmentId: id, revision, usefulUntil }, { runAt });
    }
}
