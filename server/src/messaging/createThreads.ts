import { THREAD_KINDS } from '@leeward/core/messaging/schemas';

import { type ITransaction } from '@/platform/transaction';

import { threads } from './tables';

export async function createThreads({ db }: ITransaction, clientId: string): Promise<void> {
    await db.insert(threads).values(THREAD_KINDS.map((kind) => ({ clientId, kind })));
}
