/** What the clock does to an appointment. A job does it on time, and any read or change does it if the job is late. */

import { completesAt } from '@leeward/core/scheduling/deadlines';
import { isOpen } from '@leeward/core/scheduling/states';

import { type IJob } from '@/platform/jobs/job';
import { Refusal } from '@/platform/refusal';
import { inTransaction, type ITransaction } from '@/platform/transaction';
import { findAppointment, type IAppointmentRecord } from '@/scheduling/appointments/records';
import { type IParticipants, lockSchedules } from '@/scheduling/time/locks';

import { closeAsCompleted } from './close';
import { closeProposal, keepOriginalTime } from './closeProposal';

const expiryOf = ({ proposal }: IAppointmentRecord): number => proposal?.expiresAt ?? Infinity;

const completionOf = (appointment: IAppointmentRecord): number =>
    isOpen(appointment) ? completesAt(appointment.startAt, appointment.type) : Infinity;

export function isBehindClock(appointment: IAppointmentRecord, now: number): boolean {
    return now >= expiryOf(appointment) || now >= completionOf(appointment);
}

/** Locks both schedules, and returns the appointment as it now stands. */
export async function lockAndCatchUp(
    tx: ITransaction,
    known: IParticipants & { id: string },
): Promise<IAppointmentRecord> {
    await lockSchedules(tx, known);
    let appointment = await findAppointment(tx, known.id);
    if (!appointment) throw new Refusal('not_found');

    const now = tx.clock.now();
    if (now >= expiryOf(appointment)) {
        await closeProposal(tx, appointment, 'expired');
        appointment = await keepOriginalTime(tx, appointment, {
            kind: 'proposal_expired',
            actor: 'system',
            at: expiryOf(appointment),
        });
    }
    return now >= completionOf(appointment)
        ? closeAsCompleted(tx, appointment, 'system', completionOf(appointment))
        : appointment;
}

export const catchUpJob: IJob<{ appointmentId: string }> = {
    kind: 'catchUpAppointment',
    async run(context, { appointmentId }) {
        const appointment = await findAppointment(context, appointmentId);
        if (appointment && isBehindClock(appointment, context.clock.now())) {
            await inTransaction(context, (tx) => lockAndCatchUp(tx, appointment));
        }
    },
};
