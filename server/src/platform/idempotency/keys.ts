import { DAY } from '@leeward/core/time/units';
import { lt, sql } from 'drizzle-orm';

import { type IContext } from '@/platform/context';
import { only, prepared } from '@/platform/database/queries';
import { Refusal } from '@/platform/refusal';
import { type ITransaction } from '@/platform/transaction';

import { idempotencyKeys } from './tables';

const KEY_LIFETIME = 90 * DAY;

interface IAttempt {
    callerId: string;
    key: string;
    request: unknown;
    operationId: string;
}

const claim = prepared('claim_idempotency_key', (db) =>
    db
        .insert(idempotencyKeys)
        .values({
            callerId: sql.placeholder('callerId'),
            keyDigest: sql.placeholder('keyDigest'),
            requestDigest: sql.placeholder('requestDigest'),
            operationId: sql.placeholder('operationId'),
            createdAt: sql.placeholder('createdAt'),
        })
        // An update that changes nothing, so that the first attempt's row is returned.
        .onConflictDoUpdate({
            target: [idempotencyKeys.callerId, idempotencyKeys.keyDigest],
            set: { callerId: sql`excluded.caller_id` },
        })
        .returning(),
);

/**
 * Returns the id of the operation that owns this key: the attempt's own, or an earlier one's. A twin that is still in
 * its transaction is waited for, and one that was refused leaves the key free.
 */
export async function claimKey(
    { db, keyring, clock }: ITransaction,
    { callerId, key, request, operationId }: IAttempt,
): Promise<string> {
    const keyDigest = keyring.digest('idempotency key', key);
    const requestDigest = keyring.digest('request', JSON.stringify(request));
    const owner = only(
        await claim(db).execute({ callerId, keyDigest, requestDigest, operationId, createdAt: clock.now() }),
    );
    if (!requestDigest.equals(owner.requestDigest)) throw new Refusal('idempotency_key_reused');
    return owner.operationId;
}

export async function forgetOldKeys({ db, clock }: IContext): Promise<void> {
    await db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, clock.now() - KEY_LIFETIME));
}
