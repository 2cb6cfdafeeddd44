import { type TNewsKind } from '@leeward/core/notifications/news';

import { toUser } from '@/platform/live/channels';
import { type ITransaction } from '@/platform/transaction';

/** Has a user's open apps show a notification. It is for what someone else did, never for their own action. */
export function publishNews(tx: ITransaction, userId: string, kind: TNewsKind, id?: string): void {
    tx.publish(toUser(userId), { topic: 'news', kind, id });
}
