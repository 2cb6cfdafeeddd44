/** Gives an appointment its time. The caller holds the locks, and has checked the rules. */

import { completesAt } from '@leeward/core/scheduling/deadlines';

import { type TLedgerEntry } from '@/payments/tables';
import { only, preparedWrite } from '@/platform/database/queries';
import { type ITransaction } from '@/platform/transaction';
import { type IAppointmentRecord } from '@/scheduling/appointments/records';
import { dropEarlierAlert } from '@/scheduling/earlier/alerts';
import { queueReminders } from '@/scheduling/notices/reminders';
import { appointments, type TAppointmentRow } from '@/scheduling/tables';
import { claimTime, releaseTime, type TSession } from '@/scheduling/time/claims';

import { catchUpJob } from './catchUp';
import { closeProposal } from './closeProposal';
import { change, record } from './history';

type TPaid = Pick<TLedgerEntry, 'id' | 'amountCents'>;

interface IMove {
    kind: 'moved' | 'proposal_accepted';
    startAt: number;
    note?: string;
}

const insert = preparedWrite('insert_appointment', (db, appointment: typeof appointments.$inferInsert) =>
    db.insert(appointments).values(appointment).returning(),
);

async function occupy(tx: ITransaction, appointment: TAppointmentRow): Promise<void> {
    await claimTime(tx, 'appointment', appointment);
    queueReminders(tx, appointment);
    tx.enqueue(
        catchUpJob,
        { appointmentId: appointment.id },
        { runAt: completesAt(appointment.startAt, appointment.type) },
    );
}

function recordCharge(
    tx: ITransaction,
    appointment: TAppointmentRow,
    { id, amountCents }: TPaid,
): Promise<TAppointmentRow> {
    return change(tx, appointment, { paymentId: id }, { kind: 'charged', actor: 'system', amountCents });
}

export async function placeAppointment(tx: ITransaction, session: TSession, charge?: TPaid): Promise<void> {
    const appointment = only(await insert(tx.db, { ...session, copayCents: charge?.amountCents ?? 0 }));
    await occupy(tx, appointment);
    await record(tx, appointment, { kind: 'booked', actor: 'client', startAt: session.startAt });
    if (charge) await recordCharge(tx, appointment, charge);
}

export async function moveTo(
    tx: ITransaction,
    appointment: TAppointmentRow,
    { kind, startAt, note }: IMove,
): Promise<TAppointmentRow> {
    const moved = await change(
        tx,
        appointment,
        // Someone may have joined in the minutes before the old start; that says nothing of the new one.
        {
            startAt,
            status: 'scheduled',
            revision: appointment.revision + 1,
            clientJoinedAt: null,
            providerJoinedAt: null,
        },
        { kind, actor: 'client', startAt, note },
    );
    await dropEarlierAlert(tx, moved);
    await releaseTime(tx, moved);
    await occupy(tx, moved);
    return moved;
}

/** With a charge the move is late: the old copay is kept, and the new one pays for the new time. */
export async function moveByClient(
    tx: ITransaction,
    appointment: IAppointmentRecord,
    startAt: number,
    charge?: TPaid,
): Promise<void> {
    await closeProposal(tx, appointment, 'expired');
    const moved = await moveTo(tx, appointment, { kind: 'moved', startAt });
    if (charge) await recordCharge(tx, moved, charge);
}
