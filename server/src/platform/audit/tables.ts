import { type TCallerRole } from '@leeward/core/api/route';
import { bigint, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '@/platform/database/columns';

/** Ids only. A trigger refuses every update and delete. */
export const auditLog = pgTable('audit_log', {
    sequence: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    at: instant().notNull(),
    actorRole: text().$type<TCallerRole>(),
    actorId: text(),
    /** The route's name. */
    action: text().notNull(),
    /** The record that the call named or made. */
    targetId: text(),
    clientIds: uuid().array().notNull(),
});
