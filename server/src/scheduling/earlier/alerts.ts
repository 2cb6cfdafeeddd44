import { findSlots } from '@leeward/core/scheduling/slots';
import { eq, sql } from 'drizzle-orm';

import { type IContext } from '@/platform/context';
import { prepared } from '@/platform/database/queries';
import { type ITransaction } from '@/platform/transaction';
import { earlierAlerts, type TAppointmentRow } from '@/scheduling/tables';
import { readSlotRules } from '@/scheduling/time/slotRules';

const drop = prepared('drop_earlier_alert', (db) =>
    db.delete(earlierAlerts).where(eq(earlierAlerts.appointmentId, sql.placeholder('id'))),
);

export async function findEarlierStarts(context: IContext, appointment: TAppointmentRow): Promise<number[]> {
    const rules = await readSlotRules(context, appointment);
    return findSlots(rules, { start: rules.now, end: appointment.startAt });
}

export async function dropEarlierAlert({ db }: ITransaction, { id }: TAppointmentRow): Promise<void> {
    await drop(db).execute({ id });
}
