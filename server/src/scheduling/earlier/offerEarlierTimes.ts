import { BOOKING_LEAD } from '@leeward/core/scheduling/policy';
import { eq } from 'drizzle-orm';

import { sendNotice } from '@/accounts/notices';
import { publishNews } from '@/notifications/news';
import { type IJob } from '@/platform/jobs/job';
import { toUser } from '@/platform/live/channels';
import { inTransaction, type ITransaction } from '@/platform/transaction';
import { findAppointment } from '@/scheduling/appointments/records';
import { composeNotice } from '@/scheduling/notices/compose';
import { appointments, earlierAlerts, type TAppointmentRow } from '@/scheduling/tables';
import { lockProvider } from '@/scheduling/time/locks';

import { findEarlierStarts } from './alerts';

export const sendEarlierOfferJob: IJob<{ appointmentId: string; otherStartAt: number }> = {
    kind: 'sendEarlierOffer',
    async run(context, { appointmentId, otherStartAt }) {
        const appointment = await findAppointment(context, appointmentId);
        if (
            appointment?.earlierAlert?.offeredStartAt !== otherStartAt ||
            otherStartAt < context.clock.now() + BOOKING_LEAD
        )
            return;
        await sendNotice(context, appointment.clientId, (to) =>
            composeNotice(context, to, 'earlier', { ...appointment, otherStartAt }),
        );
    },
};

/** The offer is the earliest time that has newly opened. It stands while it is free, or until an earlier one opens. */
async function renewOffer(
    tx: ITransaction,
    appointment: TAppointmentRow,
    alert: typeof earlierAlerts.$inferSelect,
): Promise<void> {
    const known = new Set(alert.knownStarts);
    const knownStarts = await findEarlierStarts(tx, appointment);
    const offeredStartAt = knownStarts.find((start) => start === alert.offeredStartAt || !known.has(start)) ?? null;
    await tx.db
        .update(earlierAlerts)
        .set({ knownStarts, offeredStartAt })
        .where(eq(earlierAlerts.appointmentId, appointment.id));

    if (offeredStartAt === alert.offeredStartAt) return;
    tx.publish(toUser(appointment.clientId), { topic: 'appointments', id: appointment.id });
    if (offeredStartAt === null) return;
    publishNews(tx, appointment.clientId, 'earlier', appointment.id);
    tx.enqueue(sendEarlierOfferJob, { appointmentId: appointment.id, otherStartAt: offeredStartAt });
}

export const offerEarlierTimesJob: IJob<{ providerId: string }> = {
    kind: 'offerEarlierTimes',
    run: (context, { providerId }) =>
        inTransaction(context, async (tx) => {
            await lockProvider(tx, providerId);
            const waiting = await tx.db
                .select({ alert: earlierAlerts, appointment: appointments })
                .from(earlierAlerts)
                .innerJoin(appointments, eq(appointments.id, earlierAlerts.appointmentId))
                .where(eq(earlierAlerts.providerId, providerId));
            for (const { alert, appointment } of waiting) await renewOffer(tx, appointment, alert);
        }),
};
