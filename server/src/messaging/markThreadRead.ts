import { eq, sql } from 'drizzle-orm';

import { only } from '@/platform/database/queries';
import { type TCall } from '@/platform/http/call';
import { type ITransaction } from '@/platform/transaction';

import { holdThread, type IParticipant, type IThreadRecord } from './access';
import { announceThread } from './announceThread';
import { messages, threads } from './tables';
import { isUnread, queueUnreadNotice } from './unread';

/** `upTo` is the last message that the reader was shown: one that arrived meanwhile stays unread. */
export async function markRead(
    tx: ITransaction,
    { role }: IParticipant,
    thread: IThreadRecord,
    upTo: number,
): Promise<void> {
    const marked = await tx.db
        .update(messages)
        .set({ readAt: tx.clock.now() })
        .where(isUnread({ threadId: thread.id, reader: role, upTo }))
        .returning({ sequence: messages.sequence });
    if (marked.length === 0) return;

    const count = `${role}Unread` as const;
    const after = only(
        await tx.db
            .update(threads)
            .set({ [count]: sql`${threads[count]} - ${marked.length}` })
            .where(eq(threads.id, thread.id))
            .returning(),
    );
    if (after[count] > 0) queueUnreadNotice(tx, after, role);
    announceThread(tx, thread);
}

export function markThreadRead(call: TCall<'markThreadRead'>): Promise<void> {
    return call.transaction(async (tx) => {
        const thread = await holdThread(tx, call.caller, call.params.id);
        call.audit.clientIds.add(thread.clientId);
        await markRead(tx, call.caller, thread, call.body.sequence);
    });
}
