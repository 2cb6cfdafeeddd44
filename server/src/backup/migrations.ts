/** Drizzle's migrator runs every migration in a transaction of its own. A restore must stop part-way, inside one. */

import { sql } from 'drizzle-orm';
import { type MigrationMeta, readMigrationFiles } from 'drizzle-orm/migrator';

import { type TDb } from '@/platform/database/database';
import { MIGRATION_LOG } from '@/platform/database/migrate';
import { SetupError } from '@/platform/setupError';

import { type IManifest } from './archive';

/** The migrations that make the tables as they were when the backup was made, and those released since. */
export function splitMigrations(
    { migrations: applied }: IManifest,
    migrationsFolder: string,
): { before: MigrationMeta[]; since: MigrationMeta[] } {
    const known = readMigrationFiles({ migrationsFolder });
    if (applied.some((time, index) => time !== known[index]?.folderMillis)) {
        throw new SetupError('A later release of Leeward made this backup. Install that release, or a newer one.');
    }
    return { before: known.slice(0, applied.length), since: known.slice(applied.length) };
}

export async function applyMigrations(tx: TDb, migrations: MigrationMeta[]): Promise<void> {
    await tx.execute(sql`create schema if not exists drizzle`);
    await tx.execute(
        sql`create table if not exists ${MIGRATION_LOG} (id serial primary key, hash text not null, created_at bigint)`,
    );
    for (const { sql: statements, hash, folderMillis } of migrations) {
        for (const statement of statements) await tx.execute(sql.raw(statement));
        await tx.execute(sql`insert into ${MIGRATION_LOG} (hash, created_at) values (${hash}, ${folderMillis})`);
    }
}
