import { type TMessage } from '@leeward/core/messaging/schemas';
import { eq, sql } from 'drizzle-orm';

import { instantPlaceholder, only, prepared } from '@/platform/database/queries';
import { type ICipher } from '@/platform/keys/cipher';
import { type ITransaction } from '@/platform/transaction';

import { type IContent, presentMessage, sealContent } from './content';
import { messages, threads, type TMessageRow, type TThreadRow } from './tables';

type TDraft = IContent & Pick<TMessageRow, 'id' | 'author' | 'senderId'>;

const advance = prepared('advance_thread', (db) =>
    db
        .update(threads)
        .set({
            activity: sql`default`,
            lastSequence: sql`${threads.lastSequence} + 1`,
            lastSentAt: instantPlaceholder('sentAt'),
            clientUnread: sql`${threads.clientUnread} + ${sql.placeholder('forClient')}`,
            providerUnread: sql`${threads.providerUnread} + ${sql.placeholder('forProvider')}`,
        })
        .where(eq(threads.id, sql.placeholder('threadId')))
        .returning(),
);

const insert = prepared('insert_message', (db) =>
    db.insert(messages).values({
        threadId: sql.placeholder('threadId'),
        sequence: sql.placeholder('sequence'),
        id: sql.placeholder('id'),
        author: sql.placeholder('author'),
        senderId: sql.placeholder('senderId'),
        sealed: sql.placeholder('sealed'),
        sentAt: sql.placeholder('sentAt'),
        readAt: sql.placeholder('readAt'),
    }),
);

/** Returns the message, and the thread as it leaves it. Nothing in the assistant's thread waits to be read. */
export async function appendMessage(
    { db, clock }: ITransaction,
    { id: threadId, kind }: TThreadRow,
    { id, author, senderId, ...content }: TDraft,
    cipher: ICipher,
): Promise<{ message: TMessage; after: TThreadRow }> {
    const sentAt = clock.now();
    const isUnread = kind === 'provider';
    const after = only(
        await advance(db).execute({
            threadId,
            sentAt,
            forClient: Number(isUnread && author === 'provider'),
            forProvider: Number(isUnread && author === 'client'),
        }),
    );
    const row: TMessageRow = {
        threadId,
        sequence: after.lastSequence,
        id,
        author,
        senderId,
        sealed: sealContent(content, { threadId, id }, cipher),
        sentAt,
        readAt: isUnread ? null : sentAt,
    };
    await insert(db).execute(row);
    return { message: presentMessage(row, cipher), after };
}
