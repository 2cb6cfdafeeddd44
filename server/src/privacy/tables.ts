import { DELETION_STATUSES } from '@leeward/core/privacy/schemas';
import { bigint, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '@/accounts/tables';
import { instant } from '@/platform/database/columns';

export const deletionRequests = pgTable('deletion_requests', {
    id: uuid().primaryKey(),
    sequence: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
    /** A withdrawn request is removed, so one for each user is also one open request at a time. */
    userId: uuid()
        .notNull()
        .unique('deletion_requests_one_each')
        .references(() => users.id),
    status: text({ enum: DELETION_STATUSES }).notNull().default('received'),
    createdAt: instant().notNull(),
});
