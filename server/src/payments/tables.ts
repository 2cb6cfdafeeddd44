import {
    PAYMENT_KINDS,
    PAYMENT_METHODS,
    PAYMENT_STATUSES,
    type TCardLabel,
    type TPayment,
} from '@leeward/core/payments/schemas';
import { sql } from 'drizzle-orm';
import { type AnyPgColumn, bigint, check, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '@/accounts/tables';
import { instant } from '@/platform/database/columns';

export const cards = pgTable('cards', {
    clientId: uuid()
        .primaryKey()
        .references(() => users.id),
    token: text().notNull(),
    brand: text().notNull(),
    last4: text().notNull(),
    expMonth: integer().notNull(),
    expYear: integer().notNull(),
});

/** Every charge and refund, written before it is attempted. A row's id is its key at the gateway. */
export const ledger = pgTable(
    'ledger',
    {
        id: uuid().primaryKey().defaultRandom(),
        sequence: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity().unique(),
        clientId: uuid()
            .notNull()
            .references(() => users.id),
        appointmentId: uuid().notNull(),
        kind: text({ enum: PAYMENT_KINDS }).notNull(),
        cause: text().$type<TPayment['cause']>().notNull(),
        amountCents: integer().notNull(),
        status: text({ enum: PAYMENT_STATUSES }).notNull().default('pending'),
        method: text({ enum: PAYMENT_METHODS }).notNull(),
        card: jsonb().$type<TCardLabel>(),
        /** Kept while a charge is pending, so that asking again means the same card. */
        cardToken: text(),
        /** On a refund. It is unique, so the database itself refuses a second one. */
        chargeId: uuid()
            .unique('ledger_one_refund')
            .references((): AnyPgColumn => ledger.id),
        createdAt: instant().notNull(),
        settledAt: instant(),
    },
    (table) => [
        index('ledger_client').on(table.clientId, table.sequence),
        index('ledger_appointment').on(table.appointmentId),
        check('ledger_amount_is_positive', sql`${table.amountCents} > 0`),
    ],
);

export type TLedgerEntry = typeof ledger.$inferSelect;
