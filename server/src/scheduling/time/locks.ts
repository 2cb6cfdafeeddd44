import { eq, sql } from 'drizzle-orm';

import { clientProfiles, providerProfiles } from '@/accounts/tables';
import { prepared } from '@/platform/database/queries';
import { type ITransaction } from '@/platform/transaction';

export interface IParticipants {
    providerId: string;
    clientId: string;
}

type TLock = (tx: ITransaction, userId: string) => Promise<unknown>;

function lockOn(name: string, table: typeof providerProfiles | typeof clientProfiles): TLock {
    const lock = prepared(name, (db) =>
        db
            .select({ id: table.userId })
            .from(table)
            .where(eq(table.userId, sql.placeholder('userId')))
            .for('no key update'),
    );
    return ({ db }, userId) => lock(db).execute({ userId });
}

export const lockProvider = lockOn('lock_provider', providerProfiles);
export const lockClient = lockOn('lock_client', clientProfiles);

/** Every change to a schedule takes these locks, in this order, before it checks a rule. */
export async function lockSchedules(tx: ITransaction, { providerId, clientId }: IParticipants): Promise<void> {
    await lockProvider(tx, providerId);
    await lockClient(tx, clientId);
}
