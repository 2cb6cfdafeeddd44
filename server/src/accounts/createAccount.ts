import { createThreads } from '@/messaging/createThreads';
import { only } from '@/platform/database/queries';
import { createClientKeys } from '@/platform/keys/clientKeys';
import { type ITransaction } from '@/platform/transaction';

import { clientProfiles, providerProfiles, users } from './tables';

type TNewUser = Omit<typeof users.$inferInsert, 'role' | 'createdAt'>;
type TNewClientProfile = Omit<typeof clientProfiles.$inferInsert, 'userId'>;
type TNewProviderProfile = Omit<typeof providerProfiles.$inferInsert, 'userId'>;

async function createUser(
    { db, clock }: ITransaction,
    user: Omit<typeof users.$inferInsert, 'createdAt'>,
): Promise<string> {
    return only(
        await db
            .insert(users)
            .values({ ...user, createdAt: clock.now() })
            .returning({ id: users.id }),
    ).id;
}

export async function createClient(tx: ITransaction, user: TNewUser, profile: TNewClientProfile = {}): Promise<string> {
    const userId = await createUser(tx, { ...user, role: 'client' });
    await tx.db.insert(clientProfiles).values({ ...profile, userId });
    await createClientKeys(tx, userId);
    await createThreads(tx, userId);
    return userId;
}

export async function createProvider(tx: ITransaction, user: TNewUser, profile: TNewProviderProfile): Promise<string> {
    const userId = await createUser(tx, { ...user, role: 'provider' });
    await tx.db.insert(providerProfiles).values({ ...profile, userId });
    return userId;
}
