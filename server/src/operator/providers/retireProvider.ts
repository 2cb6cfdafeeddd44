import { type TProviderEntry } from '@leeward/core/operator/schemas';
import { eq } from 'drizzle-orm';

import { providerProfiles, users } from '@/accounts/tables';
import { endSignIns } from '@/auth/signIns';
import { signIns } from '@/auth/tables';
import { Refusal } from '@/platform/refusal';
import { type ITransaction } from '@/platform/transaction';
import { lockProvider } from '@/scheduling/time/locks';

import { readProvider } from './entries';

/** Their name stays on past appointments. Their addresses go, so that nothing signs the account in again. */
export async function retireProvider(tx: ITransaction, id: string): Promise<TProviderEntry> {
    await lockProvider(tx, id);
    const provider = await readProvider(tx, id);
    if (provider.retiredAt) return provider;
    if (provider.clientCount > 0) {
        throw new Refusal('provider_has_clients', { provider: provider.displayName, total: provider.clientCount });
    }

    await tx.db.update(providerProfiles).set({ retiredAt: tx.clock.now() }).where(eq(providerProfiles.userId, id));
    await tx.db.update(users).set({ email: null, phone: null }).where(eq(users.id, id));
    await endSignIns(tx, eq(signIns.userId, id));
    return readProvider(tx, id);
}
