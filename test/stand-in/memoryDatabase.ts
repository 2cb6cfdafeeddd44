import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { PGlite } from '@electric-sql/pglite';
import { CACHE_DIR, checkoutAssets } from '@leeward/dev/checkout';
import { type IDatabase } from '@leeward/server/platform/database/database';
import { embeddedDatabase, EXTENSIONS } from '@leeward/server/platform/database/embedded';
import { readMigrationFiles } from 'drizzle-orm/migrator';

/** Making a database takes seconds and loading one does not, so an empty one is kept for each set of migrations. */
export async function emptySnapshot(): Promise<Blob> {
    const migrations = readMigrationFiles({ migrationsFolder: checkoutAssets.migrations });
    const file = join(CACHE_DIR, `empty-${createHash('sha256').update(JSON.stringify(migrations)).digest('hex')}.tar`);

    if (!existsSync(file)) {
        const client = await PGlite.create({ extensions: EXTENSIONS });
        await embeddedDatabase(client).migrate(checkoutAssets.migrations);
        const unfinished = `${file}.${randomUUID()}`;
        mkdirSync(CACHE_DIR, { recursive: true });
        writeFileSync(unfinished, Buffer.from(await (await client.dumpDataDir('none')).arrayBuffer()));
        renameSync(unfinished, file);
        await client.close();
    }
    return new Blob([readFileSync(file)]);
}

export async function openMemoryDatabase(): Promise<IDatabase> {
    return embeddedDatabase(await PGlite.create({ extensions: EXTENSIONS, loadDataDir: await emptySnapshot() }));
}
