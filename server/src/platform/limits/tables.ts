import { integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/**
 * In the shape that rate-limiter-flexible asks for. A key is a digest of a network or a user, and lives an hour or two.
 * The table is unlogged, so counting never waits for the disk.
 */
export const rateLimits = pgTable('rate_limits', {
    key: text().primaryKey(),
    points: integer().notNull(),
    expire: timestamp({ withTimezone: true }),
});
