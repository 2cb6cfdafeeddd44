import { type IPage } from '@leeward/core/api/lists';
import { type TMessage } from '@leeward/core/messaging/schemas';
import { and, desc, eq, lt, sql } from 'drizzle-orm';

import { sequenceBefore, toPage } from '@/platform/database/pages';
import { prepared } from '@/platform/database/queries';
import { type TCall } from '@/platform/http/call';

import { readThread } from './access';
import { presentMessage, threadCipher } from './content';
import { messages } from './tables';

const messagesBefore = prepared('messages_before', (db) =>
    db
        .select()
        .from(messages)
        .where(
            and(eq(messages.threadId, sql.placeholder('threadId')), lt(messages.sequence, sql.placeholder('before'))),
        )
        .orderBy(desc(messages.sequence))
        .limit(sql.placeholder('limit')),
);

export async function listMessages(call: TCall<'listMessages'>): Promise<IPage<TMessage>> {
    const { threadId, cursor, limit } = call.query;
    const thread = await readThread(call, call.caller, threadId);
    call.audit.clientIds.add(thread.clientId);

    const before = Math.min(sequenceBefore(cursor), thread.lastSequence + 1);
    const [cipher, rows] = await Promise.all([
        threadCipher(call, thread),
        messagesBefore(call.db).execute({ threadId, before, limit: limit + 1 }),
    ]);
    const { items, nextCursor } = toPage(rows, limit, ({ sequence }) => [sequence]);
    return { items: items.map((row) => presentMessage(row, cipher)), nextCursor };
}
