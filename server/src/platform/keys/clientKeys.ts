import { randomBytes } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { type IContext } from '@/platform/context';
import { type TDb } from '@/platform/database/database';
import { lookUp } from '@/platform/database/lookUp';
import { preparedWrite } from '@/platform/database/queries';
import { Refusal } from '@/platform/refusal';
import { type ITransaction } from '@/platform/transaction';

import { createCipher, type ICipher, KEY_BYTES } from './cipher';
import { holdMasterKey } from './keyring';
import { clientKeys } from './tables';

/** `personal` seals what deletion erases. `record` seals the clinical record, which is kept until its purge. */
export type TClientKey = 'personal' | 'record';

const keysOf = lookUp((db, isWanted) => db.select().from(clientKeys).where(isWanted), {
    name: 'client_keys',
    by: clientKeys.clientId,
    keyOf: ({ clientId }) => clientId,
});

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

/** The one way to encrypt or read what a client wrote, or what was written about them. */
export async function clientCipher({ db, keyring }: IContext, clientId: string, which: TClientKey): Promise<ICipher> {
    const wrapped = (await keysOf(db, clientId))?.[which];
    if (!wrapped) throw new Refusal('not_found');
    return createCipher(keyring.master.open(wrapped, labelOf(clientId, which)));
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
