import { INSTRUMENTS } from '@leeward/core/assessments/instruments';
import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '@/accounts/tables';
import { bytes, instant } from '@/platform/database/columns';

export const assessmentResults = pgTable(
    'assessment_results',
    {
        id: uuid().primaryKey(),
        sequence: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
        clientId: uuid()
            .notNull()
            .references(() => users.id),
        sittingId: uuid().notNull(),
        instrument: text({ enum: INSTRUMENTS }).notNull(),
        /** Under the record key. The score is as private as the answers, so it is never stored. */
        sealedAnswers: bytes().notNull(),
        takenAt: instant().notNull(),
    },
    (table) => [index('assessment_results_client').on(table.clientId, table.sequence)],
);

export type TResultRow = typeof assessmentResults.$inferSelect;
