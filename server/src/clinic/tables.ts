import { type TPriceList } from '@leeward/core/payments/schemas';
import { sql } from 'drizzle-orm';
import { boolean, check, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

/** One row, once the clinic is set up. Sign-up is closed until then. */
export const clinics = pgTable(
    'clinic',
    {
        isOnlyRow: boolean().primaryKey().default(true),
        name: text().notNull(),
        phone: text().notNull(),
        prices: jsonb().$type<TPriceList>().notNull(),
    },
    (table) => [check('clinic_has_one_row', sql`${table.isOnlyRow}`)],
);
