import { bigint, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '@/platform/database/columns';

/** The outbox. A row is deleted once its work is done. */
export const jobs = pgTable(
    'jobs',
    {
        id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
        kind: text().notNull(),
        payload: jsonb().notNull(),
        lane: text(),
        runAt: instant().notNull(),
        attempts: integer().notNull().default(0),
    },
    (table) => [index('jobs_due').on(table.runAt), index('jobs_lane').on(table.lane, table.id)],
);
