import { ROLES } from '@leeward/core/accounts/schemas';

import { toUser } from '@/platform/live/channels';
import { type ITransaction } from '@/platform/transaction';

import { type IThreadRecord, participantIn } from './access';

export function announceThread(tx: ITransaction, thread: IThreadRecord): void {
    for (const role of ROLES) {
        const userId = participantIn(thread, role);
        if (userId) tx.publish(toUser(userId), { topic: 'messages', id: thread.id });
    }
}
