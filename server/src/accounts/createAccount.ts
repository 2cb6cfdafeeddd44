import { randomUUID } from 'node:crypto';

import { createThreads } from '@/messaging/createThreads';
import { createClientKeys } from '@/platform/keys/clientKeys';
import { type ITransaction } from '@/platform/transaction';

import { sealName } from './names';
import { clientProfiles, providerProfiles, users } from './tables';

type TNewUser = Omit<typeof users.$inferInsert, 'role' | 'createdAt'>;
type TNewClientProfile = Omit<typeof clientProfiles.$inferInsert, 'userId'>;
type TNewProviderProfile = Omit<typeof providerProfiles.$inferInsert, 'userId'>;

export async function createClient(tx: ITransaction, user: TNewUser, profile: TNewClientProfile = {}): Promise<string> {
    const { id = randomUUID(), displayName = '' } = user;
    await tx.db
        .insert(users)
        .values({ ...user, ...sealName(tx, id, displayName), id, role: 'client', createdAt: tx.clock.now() });
    await tx.db.insert(clientProfiles).values({ ...profile, userId: id });
    await createClientKeys(tx, id);
    await createThreads(tx, id);
    return id;
}

export async function createProvider(tx: ITransaction, user: TNewUser, profile: TNewProviderProfile): Promise<string> {
    const { id = randomUUID() } = user;
    await tx.db.insert(users).values({ ...user, id, role: 'provider', createdAt: tx.clock.now() });
    await tx.db.insert(providerProfiles).values({ ...profile, userId: id });
    return id;
}
