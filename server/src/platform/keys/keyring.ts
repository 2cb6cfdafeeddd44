import { createHmac, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';

import { eq, sql } from 'drizzle-orm';

import { type IDatabase, type TDb } from '@/platform/database/database';
import { type TSettings } from '@/platform/settings';
import { SetupError } from '@/platform/setupError';

import { createCipher, type ICipher, KEY_BYTES } from './cipher';
import { nextKeyFileOf, readOrCreateKeyFile } from './keyFile';
import { serverKeys } from './tables';

export interface IKeyring {
    /** Wraps other keys and nothing else, so that changing it rewrites only those. */
    master: ICipher;
    /** A keyed hash: without the master key, a copy of the database cannot be searched for a code or an address. */
    digest: (purpose: string, value: string) => Buffer;
    /** Seals the names that clients go by. */
    names: ICipher;
    /** The bearer token of the `/operator/*` routes. */
    operatorKey: string;
}

const DIGEST_KEY = 'digest';

export function opensServerKey(master: ICipher, { name, wrapped }: typeof serverKeys.$inferSelect): boolean {
    try {
        master.open(wrapped, name);
        return true;
    } catch {
        return false;
    }
}

export function wrongMasterKey(masterKeyFile: string): SetupError {
    return new SetupError(`The master key in ${masterKeyFile} is not the one that encrypts this database.`);
}

function unwrapDigestKey(master: ICipher, wrapped: Uint8Array, masterKeyFile: string): Buffer {
    if (opensServerKey(master, { name: DIGEST_KEY, wrapped })) return master.open(wrapped, DIGEST_KEY);
    throw existsSync(nextKeyFileOf(masterKeyFile))
        ? new SetupError('A change of the master key was cut short. To finish it, run: leeward rotate-key')
        : wrongMasterKey(masterKeyFile);
}

/**
 * The master key, for wrapping a new key. No rotation starts until this transaction ends, and a server that missed
 * one while it was cut off from the database wraps nothing with the former key.
 */
export async function holdMasterKey({ db, keyring }: { db: TDb; keyring: IKeyring }): Promise<ICipher> {
    await db.execute(sql`lock table ${serverKeys} in row share mode`);
    if ((await db.select().from(serverKeys)).every((key) => opensServerKey(keyring.master, key))) return keyring.master;
    throw new Error('The master key has been changed since this server started.');
}

/** Makes a master key only for a database that never had one. */
export function openKeyring(database: IDatabase, { masterKeyFile, operatorKeyFile }: TSettings): Promise<IKeyring> {
    return database.transaction(async (db) => {
        // Servers that start together on a new database must agree on one set of keys.
        await db.execute(sql`lock table ${serverKeys} in exclusive mode`);
        const [stored] = await db.select().from(serverKeys).where(eq(serverKeys.name, DIGEST_KEY));
        if (stored && !existsSync(masterKeyFile)) {
            throw new SetupError(
                `This database is encrypted, and its master key is not at ${masterKeyFile}. Put it back, or name it with LEEWARD_MASTER_KEY_FILE.`,
            );
        }

        const master = createCipher(readOrCreateKeyFile(masterKeyFile));
        const digestKey = stored ? unwrapDigestKey(master, stored.wrapped, masterKeyFile) : randomBytes(KEY_BYTES);
        if (!stored)
            await db.insert(serverKeys).values({ name: DIGEST_KEY, wrapped: master.seal(digestKey, DIGEST_KEY) });

        const digest: IKeyring['digest'] = (purpose, value) =>
            createHmac('sha256', digestKey).update(`${purpose}\n${value}`).digest();
        return {
            master,
            digest,
            names: createCipher(digest('key', 'names')),
            operatorKey: readOrCreateKeyFile(operatorKeyFile).toString('base64'),
        };
    });
}
