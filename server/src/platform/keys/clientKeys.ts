import { randomBytes } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';

import { type IContext } from '@/platform/context';
import { prepared } from '@/platform/database/queries';
import { Refusal } from '@/platform/refusal';

import { createCipher, type ICipher, KEY_BYTES } from './cipher';
import { clientKeys } from './tables';

/** `personal` seals what deletion erases. `record` seals the clinical record, which is kept until its purge. */
export type TClientKey = 'personal' | 'record';

const keysOf = prepared('client_keys', (db) =>
    db
        .select()
        .from(clientKeys)
        .where(eq(clientKeys.clientId, sql.placeholder('clientId'))),
);

const labelOf = (clientId: string, which: TClientKey): string => `${which} key of ${clientId}`;

export async function createClientKeys({ db, keyring }: IContext, clientId: string): Promise<void> {
    const create = (which: TClientKey): Buffer => keyring.master.seal(randomBytes(KEY_BYTES), labelOf(clientId, which));
    await db.insert(clientKeys).values({ clientId, personal: create('personal'), record: create('record') });
}

/** The one way to encrypt or read what a client wrote, or what was written about them. */
export async function clientCipher({ db, keyring }: IContext, clientId: string, which: TClientKey): Promise<ICipher> {
    const [keys] = await keysOf(db).execute({ clientId });
    const wrapped = keys?.[which];
    if (!wrapped) throw new Refusal('not_found');
    return createCipher(keyring.master.open(wrapped, labelOf(clientId, which)));
}
