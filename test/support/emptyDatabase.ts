import { PGlite } from '@electric-sql/pglite';
import { type IDatabase } from '@leeward/server/platform/database/database';
import { embeddedDatabase, EXTENSIONS } from '@leeward/server/platform/database/embedded';
import { openPostgres } from '@leeward/server/platform/database/postgres';
import { createLog } from '@leeward/server/platform/log';
import { onTestFinished } from 'vitest';

import { databaseUrlUnderTest } from './clinic';
import { emptySnapshot } from '../stand-in/memoryDatabase';

/** Emptying the snapshot is much quicker than making a database. */
async function openEmptyEmbedded(): Promise<IDatabase> {
    const client = await PGlite.create({ extensions: EXTENSIONS, loadDataDir: await emptySnapshot() });
    await client.exec('drop schema public, drizzle cascade; create schema public');
    return embeddedDatabase(client);
}

/** A database with no tables, for one test. It is of the kind under test, unless an embedded one is asked for. */
export async function openEmptyDatabase({ isEmbedded = false } = {}): Promise<IDatabase> {
    const connectionString = isEmbedded ? undefined : await databaseUrlUnderTest();
    const database = connectionString
        ? openPostgres({ connectionString }, createLog('silent'))
        : await openEmptyEmbedded();
    onTestFinished(database.close);
    return database;
}
