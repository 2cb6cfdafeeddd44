import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '@/accounts/tables';
import { bytes, instant } from '@/platform/database/columns';

/** One row for each address that a code was sent to, whether or not an account has it. */
export const signInCodes = pgTable('sign_in_codes', {
    addressDigest: bytes().primaryKey(),
    codeDigest: bytes(),
    expiresAt: instant().notNull(),
    wrongTries: integer().notNull().default(0),
    wrongTriesClearAt: instant(),
    timesCleared: integer().notNull().default(0),
    codesSent: integer().notNull().default(0),
    codesSentClearAt: instant().notNull(),
});

/** One device's sign-in. */
export const signIns = pgTable(
    'sign_ins',
    {
        id: uuid().primaryKey().defaultRandom(),
        userId: uuid()
            .notNull()
            .references(() => users.id),
        /** A model or a browser, never a name that its owner gave it. */
        deviceName: text(),
        pushToken: text(),
        pushPlatform: text(),
        createdAt: instant().notNull(),
        refreshedAt: instant().notNull(),
        /** The pair whose refresh token was spent last. */
        lastSpentPairId: uuid(),
        endedAt: instant(),
    },
    (table) => [index('sign_ins_user').on(table.userId)],
);

/** An address that must still be warned that its account's sign-in changed. The row goes once it has been. */
export const addressNotices = pgTable('address_notices', {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
        .notNull()
        .references(() => users.id),
    email: text(),
    phone: text(),
});

export const tokenPairs = pgTable(
    'token_pairs',
    {
        id: uuid().primaryKey().defaultRandom(),
        signInId: uuid()
            .notNull()
            .references(() => signIns.id, { onDelete: 'cascade' }),
        /** The pair that was spent to get this one. */
        parentId: uuid(),
        accessDigest: bytes().notNull().unique('token_pairs_access'),
        refreshDigest: bytes().notNull().unique('token_pairs_refresh'),
        issuedAt: instant().notNull(),
    },
    (table) => [index('token_pairs_sign_in').on(table.signInId), index('token_pairs_age').on(table.issuedAt)],
);
