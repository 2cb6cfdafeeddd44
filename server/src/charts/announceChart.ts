import { toUser } from '@/platform/live/channels';
import { type ITransaction } from '@/platform/transaction';

import { findAssignedProvider } from './assignedProvider';

/** Has the provider's open apps fetch their flags, client list and charts again. */
export async function announceChart(tx: ITransaction, clientId: string): Promise<void> {
    const provider = await findAssignedProvider(tx, clientId);
    if (provider) tx.publish(toUser(provider.id), { topic: 'clients', id: clientId });
}
