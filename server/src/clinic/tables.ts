import { type TConsentTexts } from '@leeward/core/clinic/schemas';
import { type TPriceList } from '@leeward/core/payments/schemas';
import { sql } from 'drizzle-orm';
import { boolean, check, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '@/platform/database/columns';

/** One row, once the clinic is set up. Sign-up is closed until then. */
export const clinics = pgTable(
    'clinic',
    {
        isOnlyRow: boolean().primaryKey().default(true),
        name: text().notNull(),
        phone: text().notNull(),
        coordinatorEmail: text().notNull(),
        /** Where a safety flag goes when no provider has taken it up. */
        onCallEmail: text(),
        onCallPhone: text(),
        prices: jsonb().$type<TPriceList>().notNull(),
    },
    (table) => [
        check('clinic_has_one_row', sql`${table.isOnlyRow}`),
        check('clinic_has_on_call', sql`num_nonnulls(${table.onCallEmail}, ${table.onCallPhone}) > 0`),
    ],
);

/** Every wording that clients were ever asked to agree to. An intake names the version. */
export const consentVersions = pgTable('consent_versions', {
    version: integer().primaryKey(),
    texts: jsonb().$type<TConsentTexts>().notNull(),
    publishedAt: instant().notNull(),
});
