import { INTAKE_STATUSES, ROLES, type TNotifications } from '@leeward/core/accounts/schemas';
import { PAYMENT_MODES } from '@leeward/core/payments/schemas';
import { LANGUAGES } from '@leeward/core/text/languages';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { bytes, instant } from '@/platform/database/columns';

export const users = pgTable(
    'users',
    {
        id: uuid().primaryKey().defaultRandom(),
        role: text({ enum: ROLES }).notNull(),
        /** `email` and `phone` sign the account in. */
        email: text().unique(),
        phone: text().unique(),
        /** A provider's name is the first of these, and a client's the second. `nameOf` reads either. */
        displayName: text().notNull().default(''),
        sealedName: bytes(),
        timeZone: text().notNull(),
        language: text({ enum: LANGUAGES }).notNull().default('en'),
        isLanguageChosen: boolean().notNull().default(false),
        notifications: jsonb()
            .$type<TNotifications>()
            .notNull()
            .default({ reminders: true, messages: true, questionnaires: true }),
        createdAt: instant().notNull(),
        /** From then on, no app route shows this user or their record. */
        deletedAt: instant(),
    },
    (table) => [index('users_created').on(table.createdAt, table.id)],
);

export const providerProfiles = pgTable('provider_profiles', {
    userId: uuid()
        .primaryKey()
        .references(() => users.id),
    credentials: text().notNull(),
    licensedStates: text().array().notNull(),
    bio: text().notNull().default(''),
    /** From then on they take no clients, and their licences cover no state. */
    retiredAt: instant(),
});

export const clientProfiles = pgTable(
    'client_profiles',
    {
        userId: uuid()
            .primaryKey()
            .references(() => users.id),
        intakeStatus: text({ enum: INTAKE_STATUSES }).notNull().default('not_started'),
        state: text(),
        assignedProviderId: uuid().references(() => providerProfiles.userId),
        paymentMode: text({ enum: PAYMENT_MODES }).notNull().default('insurance'),
        /** In place of the clinic's usual copay. */
        copayCents: integer(),
        dischargedAt: instant(),
    },
    (table) => [index('client_profiles_provider').on(table.assignedProviderId)],
);

export type TUserRow = typeof users.$inferSelect;
