import { randomBytes } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';

import { type IContext } from '@/platform/context';
import { type TDb } from '@/platform/database/database';
import { prepared, preparedWrite } from '@/platform/database/queries';
import { Refusal } from '@/platform/refusal';
import { type ITransaction } from '@/platform/transaction';

import { createCipher, type ICipher, KEY_BYTES } from './cipher';
import { holdMasterKey } from './keyring';
import { clientKeys } from './tables';

/** `personal` seals what deletion erases. `record` seals the clinical record, which is kept until its purge. */
export type TClientKey = 'personal' | 'record';

const keysOf = prepared('client_keys', (db) =>
    db
        .select()
        .from(clientKeys)
        .where(eq(clientKeys.clientId, sql.placeholder('clientId'))),
);

const keysOfMany = prepared('many_client_keys', (db) =>
    db
        .select()
        .from(clientKeys)
        .where(sql`${clientKeys.clientId} = any(${sql.placeholder('clientIds')})`),
);

const replaceKeys = preparedWrite('replace_client_keys', (db, { clientId, ...keys }: typeof clientKeys.$inferSelect) =>
    db.update(clientKeys).set(keys).where(eq(clientKeys.clientId, clientId)),
);

const labelOf = (clientId: string, which: TClientKey): string => `${which} key of ${clientId}`;

export function newClientKeys(master: ICipher, clientId: string): typeof clientKeys.$inferInsert {
    const create = (which: TClientKey): Buffer => master.seal(randomBytes(KEY_BYTES), labelOf(clientId, which));
    return { clientId, personal: create('personal'), record: create('record') };
}

export async function createClientKeys(tx: ITransaction, clientId: string): Promise<void> {
    await tx.db.insert(clientKeys).values(newClientKeys(await holdMasterKey(tx), clientId));
}

function unwrap({ keyring }: IContext, keys: typeof clientKeys.$inferSelect | undefined, which: TClientKey): ICipher {
    const wrapped = keys?.[which];
    if (!wrapped) throw new Refusal('not_found');
    return createCipher(keyring.master.open(wrapped, labelOf(keys.clientId, which)));
}

/** The one way to encrypt or read what a client wrote, or what was written about them. */
export async function clientCipher(context: IContext, clientId: string, which: TClientKey): Promise<ICipher> {
    const [keys] = await keysOf(context.db).execute({ clientId });
    return unwrap(context, keys, which);
}

/** `clientCipher` for a list of clients, in one query. */
export async function clientCiphers(
    context: IContext,
    clientIds: string[],
    which: TClientKey,
): Promise<(clientId: string) => ICipher> {
    const rows = await keysOfMany(context.db).execute({ clientIds });
    const byClient = new Map(rows.map((keys) => [keys.clientId, keys]));
    return (clientId) => unwrap(context, byClient.get(clientId), which);
}

/** A key that was destroyed stays destroyed. */
export async function rewrapClientKeys(db: TDb, rewrap: (wrapped: Uint8Array, label: string) => Buffer): Promise<void> {
    for (const { clientId, personal, record } of await db.select().from(clientKeys).for('update')) {
        await replaceKeys(db, {
            clientId,
            personal: personal && rewrap(personal, labelOf(clientId, 'personal')),
            record: record && rewrap(record, labelOf(clientId, 'record')),
        });
    }
}
