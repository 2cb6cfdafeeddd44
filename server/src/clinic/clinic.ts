import { type IContext } from '@/platform/context';
import { prepared } from '@/platform/database/queries';

import { clinics } from './tables';

type TClinic = typeof clinics.$inferSelect;

const clinicRow = prepared('clinic', (db) => db.select().from(clinics));

export async function findClinic({ db }: IContext): Promise<TClinic | undefined> {
    return (await clinicRow(db).execute())[0];
}

export async function saveClinic({ db }: IContext, clinic: typeof clinics.$inferInsert): Promise<void> {
    await db.insert(clinics).values(clinic).onConflictDoUpdate({ target: clinics.isOnlyRow, set: clinic });
}
