import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { SetupError } from '@/platform/setupError';

import { type TDb } from './database';
import { selectRows } from './queries';

/** Where Drizzle notes the migrations that it has applied. */
export const MIGRATION_LOG = sql`drizzle.__drizzle_migrations`;

export async function listAppliedMigrations(db: TDb): Promise<number[]> {
    const log = await selectRows<{ at: string }>(
        db,
        sql`select created_at::text as at from ${MIGRATION_LOG} order by id`,
    );
    return log.map(({ at }) => Number(at));
}

/** Refuses a database that is ahead of this release, which could misread it and write the wrong thing. */
export async function bringUpToDate(db: NodePgDatabase, migrationsFolder: string): Promise<void> {
    await migrate(db, { migrationsFolder });
    if ((await listAppliedMigrations(db)).length > readMigrationFiles({ migrationsFolder }).length) {
        throw new SetupError(
            'A later release of Leeward has upgraded this database. Install that release, or restore a backup from before it.',
        );
    }
}
