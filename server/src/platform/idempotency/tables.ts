import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { bytes, instant } from '@/platform/database/columns';

export const idempotencyKeys = pgTable(
    'idempotency_keys',
    {
        callerId: text().notNull(),
        keyDigest: bytes().notNull(),
        requestDigest: bytes().notNull(),
        operationId: uuid().notNull(),
        createdAt: instant().notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.callerId, table.keyDigest] }),
        index('idempotency_keys_age').on(table.createdAt),
    ],
);
