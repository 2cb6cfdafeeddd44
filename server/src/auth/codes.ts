import { randomInt, timingSafeEqual } from 'node:crypto';

import {
    CODE_LENGTH,
    CODE_LIFETIME,
    CODE_WINDOW,
    MAX_CODES_PER_WINDOW,
    MAX_WRONG_CODES,
    wrongCodeMemory,
} from '@leeward/core/auth/policy';
import { type TAddress } from '@leeward/core/auth/schemas';
import { MINUTE } from '@leeward/core/time/units';
import { eq } from 'drizzle-orm';

import { type IContext } from '@/platform/context';
import { only } from '@/platform/database/queries';
import { Refusal } from '@/platform/refusal';
import { inTransaction, type ITransaction } from '@/platform/transaction';

import { signInCodes } from './tables';

/**
 * What a code is good for: signing in at an address or, with `userId`, giving that address to that account. The limits
 * belong to the address, whatever its codes are for.
 */
type TPurpose = TAddress & { userId?: string };

const digestOfAddress = ({ keyring }: IContext, { email, phone = '' }: TAddress): Buffer =>
    keyring.digest('address', email ?? phone);

const digestOfCode = ({ keyring }: IContext, { email, phone, userId }: TPurpose, code: string): Buffer =>
    keyring.digest('code', JSON.stringify([email, phone, userId, code]));

const waitUntil = (instant: number, now: number): { waitMinutes: number } => ({
    waitMinutes: Math.ceil((instant - now) / MINUTE),
});

/** Makes a code for an address, in place of its last one. Wrong tries go on counting. */
export function issueCode(context: IContext, purpose: TPurpose): Promise<string> {
    return inTransaction(context, async ({ db, clock }) => {
        const now = clock.now();
        const addressDigest = digestOfAddress(context, purpose);
        const held = only(
            await db
                .insert(signInCodes)
                .values({ addressDigest, expiresAt: now, codesSentClearAt: now })
                .onConflictDoUpdate({ target: signInCodes.addressDigest, set: { addressDigest } })
                .returning(),
        );

        const { codesSent, codesSentClearAt } =
            now < held.codesSentClearAt ? held : { codesSent: 0, codesSentClearAt: now + CODE_WINDOW };
        if (codesSent >= MAX_CODES_PER_WINDOW) throw new Refusal('too_many_codes', waitUntil(codesSentClearAt, now));

        const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
        await db
            .update(signInCodes)
            .set({
                codeDigest: digestOfCode(context, purpose, code),
                expiresAt: now + CODE_LIFETIME,
                codesSent: codesSent + 1,
                codesSentClearAt,
            })
            .where(eq(signInCodes.addressDigest, addressDigest));
        return code;
    });
}

/** Returns its refusal instead of throwing it, since a wrong try must be committed. */
async function tryCode(tx: ITransaction, purpose: TPurpose, code: string): Promise<Refusal | null> {
    const { db, clock } = tx;
    const now = clock.now();
    const thisAddress = eq(signInCodes.addressDigest, digestOfAddress(tx, purpose));
    const [held] = await db.select().from(signInCodes).where(thisAddress).for('update');
    if (!held?.codeDigest) return new Refusal('code_expired');

    const clearAt = held.wrongTriesClearAt ?? Infinity;
    const hasCleared = now >= clearAt;
    if (held.wrongTries >= MAX_WRONG_CODES && !hasCleared)
        return new Refusal('too_many_tries', waitUntil(clearAt, now));
    if (now >= held.expiresAt) return new Refusal('code_expired');

    if (timingSafeEqual(held.codeDigest, digestOfCode(tx, purpose, code))) {
        await db.delete(signInCodes).where(thisAddress);
        return null;
    }

    const wrongTries = hasCleared ? 1 : held.wrongTries + 1;
    const timesCleared = hasCleared ? held.timesCleared + 1 : held.timesCleared;
    const wrongTriesClearAt = now + wrongCodeMemory(timesCleared);
    await db.update(signInCodes).set({ wrongTries, timesCleared, wrongTriesClearAt }).where(thisAddress);
    return wrongTries < MAX_WRONG_CODES
        ? new Refusal('code_wrong')
        : new Refusal('too_many_tries', waitUntil(wrongTriesClearAt, now));
}

/** Uses up the code that was sent to an address, or refuses. */
export async function spendCode(context: IContext, purpose: TPurpose, code: string): Promise<void> {
    const refusal = await inTransaction(context, (tx) => tryCode(tx, purpose, code));
    if (refusal) throw refusal;
}
