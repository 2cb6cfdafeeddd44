import { ACKNOWLEDGERS, ESCALATION_REASONS, FLAG_CAUSES } from '@leeward/core/safety/schemas';
import { isNull } from 'drizzle-orm';
import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '@/accounts/tables';
import { bytes, instant } from '@/platform/database/columns';

/** A flag names no provider, so it is always in front of whoever has the client now. */
export const safetyFlags = pgTable(
    'safety_flags',
    {
        id: uuid().primaryKey(),
        sequence: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
        clientId: uuid()
            .notNull()
            .references(() => users.id),
        cause: text({ enum: FLAG_CAUSES }).notNull(),
        raisedAt: instant().notNull(),
        /** This and `sealedItem` are set only for a questionnaire. */
        sittingId: uuid(),
        /** An `IFlaggedItem`, under the record key. */
        sealedItem: bytes(),
        /** From this instant, unless it was acknowledged before, the flag is escalated, whether or not a job has run. */
        escalatesAt: instant().notNull(),
        escalationReason: text({ enum: ESCALATION_REASONS }).notNull(),
        providerToldAt: instant(),
        onCallToldAt: instant(),
        acknowledgedAt: instant(),
        /** The audit log says which provider. */
        acknowledgedBy: text({ enum: ACKNOWLEDGERS }),
    },
    (table) => [
        index('safety_flags_client').on(table.clientId, table.sittingId),
        index('safety_flags_open').on(table.sequence).where(isNull(table.acknowledgedAt)),
    ],
);

export type TFlagRow = typeof safetyFlags.$inferSelect;

export interface IFlaggedItem {
    answer: number;
    answeredAt: number;
}
