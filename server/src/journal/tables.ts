import { boolean, index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { users } from '@/accounts/tables';
import { bytes, instant } from '@/platform/database/columns';

/** Counts a client's changes. Every change takes this row's lock, so versions commit in order and a sync skips none. */
export const journals = pgTable('journals', {
    clientId: uuid()
        .primaryKey()
        .references(() => users.id),
    version: integer().notNull(),
});

export const journalEntries = pgTable(
    'journal_entries',
    {
        id: uuid().primaryKey(),
        clientId: uuid()
            .notNull()
            .references(() => journals.clientId, { onDelete: 'cascade' }),
        /** The journal's version when the entry was made. */
        position: integer().notNull(),
        /** The journal's version when the entry last changed. */
        version: integer().notNull(),
        editId: uuid().notNull(),
        /** Title, body, mood and tags, under the personal key. Null once deleted: the row stays to tell other devices. */
        sealed: bytes(),
        isConflict: boolean().notNull(),
        createdAt: instant().notNull(),
        updatedAt: instant().notNull(),
    },
    (table) => [
        index('journal_entries_position').on(table.clientId, table.position),
        index('journal_entries_version').on(table.clientId, table.version),
    ],
);

/** Every edit that was applied, and the entry in which it landed. A phone may repeat one after any length of time. */
export const journalEdits = pgTable(
    'journal_edits',
    {
        clientId: uuid()
            .notNull()
            .references(() => journals.clientId, { onDelete: 'cascade' }),
        id: uuid().notNull(),
        entryId: uuid().notNull(),
    },
    (table) => [primaryKey({ columns: [table.clientId, table.id] })],
);

export type TEntryRow = typeof journalEntries.$inferSelect;
