import { type TClientEntry } from '@leeward/core/operator/schemas';

import { Refusal } from '@/platform/refusal';
import { type ITransaction } from '@/platform/transaction';
import { lockClient, lockProvider } from '@/scheduling/time/locks';

import { readClient } from './entries';

/** Takes scheduling's locks in scheduling's order: the present and the next provider, by id, and then the client. */
export async function holdClient(tx: ITransaction, clientId: string, nextProviderId?: string): Promise<TClientEntry> {
    const presentProviderId = (await readClient(tx, clientId)).provider?.id;
    const providerIds = [presentProviderId, nextProviderId].filter((id) => id !== undefined);
    for (const providerId of providerIds.sort()) await lockProvider(tx, providerId);
    await lockClient(tx, clientId);

    const client = await readClient(tx, clientId);
    if (client.provider && !providerIds.includes(client.provider.id)) throw new Refusal('care_changed');
    return client;
}
