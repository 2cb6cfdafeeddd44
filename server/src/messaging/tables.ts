import { AUTHORS, THREAD_KINDS } from '@leeward/core/messaging/schemas';
import { isNull } from 'drizzle-orm';
import { bigint, index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';

import { users } from '@/accounts/tables';
import { bytes, instant } from '@/platform/database/columns';

/** A thread names no provider, so it is always with whoever has the client now. Its counts spare the inbox any counting. */
export const threads = pgTable(
    'threads',
    {
        id: uuid().primaryKey().defaultRandom(),
        clientId: uuid()
            .notNull()
            .references(() => users.id),
        kind: text({ enum: THREAD_KINDS }).notNull(),
        /** Drawn anew with each message, to order the inbox. */
        activity: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
        lastSequence: integer().notNull().default(0),
        lastSentAt: instant(),
        clientUnread: integer().notNull().default(0),
        providerUnread: integer().notNull().default(0),
    },
    (table) => [unique('threads_one_of_each_kind').on(table.clientId, table.kind)],
);

export const messages = pgTable(
    'messages',
    {
        threadId: uuid()
            .notNull()
            .references(() => threads.id, { onDelete: 'cascade' }),
        sequence: integer().notNull(),
        id: uuid().notNull(),
        author: text({ enum: AUTHORS }).notNull(),
        senderId: uuid().notNull(),
        /** An `IContent`: under the record key in the provider's thread, and the personal key in the assistant's. */
        sealed: bytes().notNull(),
        sentAt: instant().notNull(),
        readAt: instant(),
    },
    (table) => [
        primaryKey({ columns: [table.threadId, table.sequence] }),
        unique('messages_sent_once').on(table.id, table.threadId),
        index('messages_unread').on(table.threadId, table.sequence).where(isNull(table.readAt)),
    ],
);

export type TThreadRow = typeof threads.$inferSelect;
export type TMessageRow = typeof messages.$inferSelect;
