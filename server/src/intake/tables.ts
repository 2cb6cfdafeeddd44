import { integer, pgTable, uuid } from 'drizzle-orm/pg-core';

import { users } from '@/accounts/tables';
import { bytes, instant } from '@/platform/database/columns';
import { uploads } from '@/uploads/tables';

/** A row from the first saved step on. The status, state and payment mode are on the client's profile. */
export const intakes = pgTable('intakes', {
    clientId: uuid()
        .primaryKey()
        .references(() => users.id),
    step: integer().notNull(),
    /** Sealed by the record key. */
    answers: bytes().notNull(),
    consentVersion: integer(),
    consentAt: instant(),
    submittedAt: instant(),
});

export const insuranceCards = pgTable('insurance_cards', {
    clientId: uuid()
        .primaryKey()
        .references(() => users.id),
    frontId: uuid().references(() => uploads.id, { onDelete: 'set null' }),
    backId: uuid().references(() => uploads.id, { onDelete: 'set null' }),
    uploadedAt: instant().notNull(),
});
