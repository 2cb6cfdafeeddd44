import { type THistoryEntry } from '@leeward/core/scheduling/schemas';
import { eq } from 'drizzle-orm';

import { preparedWrite } from '@/platform/database/queries';
import { clientCipher } from '@/platform/keys/clientKeys';
import { toUser } from '@/platform/live/channels';
import { type ITransaction } from '@/platform/transaction';
import { queueChangeNotices } from '@/scheduling/notices/changeNotices';
import { appointments, history, type TAppointmentRow } from '@/scheduling/tables';

export interface IHappening extends Pick<THistoryEntry, 'kind' | 'actor'> {
    /** Now, unless given: what the clock does is dated at the instant that the rule names. */
    at?: number;
    startAt?: number;
    amountCents?: number;
    note?: string;
}

const append = preparedWrite('append_history', (db, entry: typeof history.$inferInsert) =>
    db.insert(history).values(entry),
);

const update = preparedWrite(
    'update_appointment',
    (db, { id, ...changes }: Partial<TAppointmentRow> & { id: string }) =>
        db.update(appointments).set(changes).where(eq(appointments.id, id)),
);

/** Has both people's open apps fetch the appointment again. */
export function announce(tx: ITransaction, { id, clientId, providerId }: TAppointmentRow): void {
    for (const userId of [clientId, providerId]) tx.publish(toUser(userId), { topic: 'appointments', id });
}

/** Adds to an appointment's history, and tells both people. `appointment` is as the happening leaves it. */
export async function record(tx: ITransaction, appointment: TAppointmentRow, happening: IHappening): Promise<void> {
    const { id, clientId } = appointment;
    const { kind, actor, at = tx.clock.now(), startAt = null, amountCents = null, note } = happening;
    const sealedNote = note ? (await clientCipher(tx, clientId, 'record')).sealJson(note, id) : null;
    await append(tx.db, { appointmentId: id, kind, actor, at, startAt, amountCents, sealedNote });

    announce(tx, appointment);
    queueChangeNotices(tx, appointment, happening, startAt);
}

/** Changes an appointment together with its history. */
export async function change<TAppointment extends TAppointmentRow>(
    tx: ITransaction,
    appointment: TAppointment,
    changes: Partial<TAppointmentRow>,
    happening: IHappening,
): Promise<TAppointment> {
    await update(tx.db, { ...changes, id: appointment.id });
    const changed = { ...appointment, ...changes };
    await record(tx, changed, happening);
    return changed;
}
