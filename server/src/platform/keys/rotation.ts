/**
 * The new key is on disk before the database uses it, and takes the old one's place only afterwards. Wherever a crash
 * falls, one of the two files opens the database, and running this again finishes the job.
 */

import { existsSync, realpathSync, rmSync } from 'node:fs';

import { toIso } from '@leeward/core/time/units';
import { eq, sql } from 'drizzle-orm';

import { type IDatabase, SERVING_LOCK, type TDb } from '@/platform/database/database';
import { only, selectRows } from '@/platform/database/queries';
import { SetupError } from '@/platform/setupError';

import { createCipher, type ICipher } from './cipher';
import { rewrapClientKeys } from './clientKeys';
import { moveKeyFile, nextKeyFileOf, readKeyFile, readOrCreateKeyFile, writeKeyFile } from './keyFile';
import { opensServerKey, wrongMasterKey } from './keyring';
import { serverKeys } from './tables';

async function rewrap(tx: TDb, present: ICipher, masterKeyFile: string): Promise<void> {
    await tx.execute(sql`lock table ${serverKeys} in exclusive mode`);
    const stored = await tx.select().from(serverKeys);
    const isUnder = (master: ICipher): boolean => stored.every((key) => opensServerKey(master, key));
    const nextFile = nextKeyFileOf(masterKeyFile);

    if (!isUnder(present)) {
        if (existsSync(nextFile) && isUnder(createCipher(readKeyFile(nextFile)))) return;
        throw wrongMasterKey(masterKeyFile);
    }

    // One that an earlier try left behind was never used, and may be half written.
    rmSync(nextFile, { force: true });
    const next = createCipher(readOrCreateKeyFile(nextFile));
    const underNext = (wrapped: Uint8Array, label: string): Buffer => next.seal(present.open(wrapped, label), label);
    for (const { name, wrapped } of stored) {
        await tx
            .update(serverKeys)
            .set({ wrapped: underNext(wrapped, name) })
            .where(eq(serverKeys.name, name));
    }
    await rewrapClientKeys(tx, underNext);
}

/** Until this connection closes, a server that starts has to wait. */
async function keepServersOut(connection: TDb): Promise<void> {
    const { isAlone, hasKeys } = only(
        await selectRows<{ isAlone: boolean; hasKeys: boolean }>(
            connection,
            sql`select pg_try_advisory_lock(${SERVING_LOCK}) as "isAlone", to_regclass('server_keys') is not null as "hasKeys"`,
        ),
    );
    if (!isAlone) throw new SetupError('Another Leeward is using this database. Stop every server first.');
    if (!hasKeys) throw new SetupError('No server has used this database. Check LEEWARD_DATA_DIR and DATABASE_URL.');
}

/** Resolves to the file that keeps the former key, which earlier backups still need. */
export function rotateMasterKey(database: IDatabase, masterKeyFile: string, now: number): Promise<string> {
    return database.withConnection(async (connection) => {
        await keepServersOut(connection);
        const formerKey = readKeyFile(masterKeyFile);
        await connection.transaction((tx) => rewrap(tx, createCipher(formerKey), masterKeyFile));

        const keyFile = realpathSync(masterKeyFile);
        const formerKeyFile = `${keyFile}.until-${toIso(now).replaceAll(':', '')}`;
        writeKeyFile(formerKeyFile, formerKey);
        moveKeyFile(nextKeyFileOf(masterKeyFile), keyFile);
        return formerKeyFile;
    });
}
