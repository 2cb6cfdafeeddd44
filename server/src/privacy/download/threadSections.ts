import { THREAD_KINDS, type TThreadKind } from '@leeward/core/messaging/schemas';
import { and, eq, getTableColumns } from 'drizzle-orm';

import { KEY_OF, presentMessage } from '@/messaging/content';
import { messages, threads } from '@/messaging/tables';
import { clientCipher } from '@/platform/keys/clientKeys';

import { type TSectionReader } from './section';

function threadSection(kind: TThreadKind): TSectionReader {
    return async (context, { user, say, when }) => {
        const cipher = await clientCipher(context, user.id, KEY_OF[kind]);
        const rows = await context.db
            .select(getTableColumns(messages))
            .from(messages)
            .innerJoin(threads, eq(threads.id, messages.threadId))
            .where(and(eq(threads.clientId, user.id), eq(threads.kind, kind)))
            .orderBy(messages.sequence);
        const data = rows.map((row) => presentMessage(row, cipher));
        return {
            name: `${kind}Messages`,
            data,
            blocks: data.map(({ sentAt, author, providerName, text }) => ({
                heading: `${when(sentAt)} · ${providerName ?? say(author)}`,
                text: text ?? say('photo'),
            })),
        };
    };
}

export const THREAD_SECTIONS = THREAD_KINDS.map(threadSection);
