import { sql } from 'drizzle-orm';

import { type IDatabase, type TDb } from '@/platform/database/database';
import { SetupError } from '@/platform/setupError';

import { type IManifest, type TArchiveEntry } from './archive';
import { listForeignKeys, listTables } from './catalog';
import { applyMigrations, splitMigrations } from './migrations';

interface ICheckedBackup {
    manifest: IManifest;
    migrations: ReturnType<typeof splitMigrations>;
}

/** Reads a backup to its end, so that a wrong key or a bad file is found before any database is touched. */
export async function checkBackup(
    entries: AsyncIterable<TArchiveEntry>,
    migrationsFolder: string,
): Promise<ICheckedBackup> {
    let checked: ICheckedBackup | undefined;
    for await (const entry of entries) {
        if ('madeAt' in entry) checked = { manifest: entry, migrations: splitMigrations(entry, migrationsFolder) };
    }
    if (!checked) throw new Error('The backup has no manifest.');
    return checked;
}

/** Resolves to the names of tables that no migration makes, which someone else must have put in the database. */
async function loadRows(tx: TDb, entries: AsyncIterable<TArchiveEntry>): Promise<string[]> {
    const tables = await listTables(tx);
    const foreignKeys = await listForeignKeys(tx);
    const unknown = new Set<string>();

    for (const { drop } of foreignKeys) await tx.execute(sql.raw(drop));
    for (const { identifier } of tables) {
        await tx.execute(sql`alter table ${identifier} disable trigger user`);
        // Any row that a migration wrote is in the backup too.
        await tx.execute(sql`delete from ${identifier}`);
    }

    for await (const entry of entries) {
        if ('madeAt' in entry) continue;
        const table = tables.find(({ name }) => name === entry.table);
        if (!table) {
            unknown.add(entry.table);
            continue;
        }
        await tx.execute(sql`insert into ${table.identifier} (${table.columns}) overriding system value
            select ${table.columns} from unnest(${sql.param(entry.rows)}::text[]::${table.identifier}[])`);
    }

    for (const { identifier } of tables) await tx.execute(sql`alter table ${identifier} enable trigger user`);
    for (const { add } of foreignKeys) await tx.execute(sql.raw(add));
    return [...unknown];
}

/** In one transaction: after any failure the database is as empty as it was. */
export function restore(
    database: IDatabase,
    { manifest, migrations }: ICheckedBackup,
    entries: AsyncIterable<TArchiveEntry>,
): Promise<{ foreignTables: string[] }> {
    return database.transaction(async (tx) => {
        if ((await listTables(tx)).length > 0) {
            throw new SetupError(
                'This database is not empty, so nothing was restored. Name a new data folder or a new PostgreSQL database, and restore before the server first starts on it.',
            );
        }
        await applyMigrations(tx, migrations.before);
        const foreignTables = await loadRows(tx, entries);
        for (const { name, value } of manifest.sequences) {
            await tx.execute(sql`select setval(to_regclass(${name}), ${value}::bigint)`);
        }
        await applyMigrations(tx, migrations.since);
        for (const { identifier } of await listTables(tx)) await tx.execute(sql`analyze ${identifier}`);
        return { foreignTables };
    });
}
