import { randomInt, timingSafeEqual } from 'node:crypto';

import {
    CODE_LENGTH,
    CODE_LIFETIME,
    CODE_WINDOW,
    MAX_CODES_PER_WINDOW,
    MAX_WRONG_CODES,
    wrongCodeMemory,
} from '@leeward/core/auth/policy';
import { MINUTE } from '@leeward/core/time/units';
import { eq } from 'drizzle-orm';

import { type IContext } from '@/platform/context';
import { only } from '@/platform/database/queries';
import { Refusal } from '@/platform/refusal';
import { inTransaction, type ITransaction } from '@/platform/transaction';

import { signInCodes } from './tables';

const waitUntil = (instant: number, now: number): { waitMinutes: number } => ({
    waitMinutes: Math.ceil((instant - now) / MINUTE),
});

/** Makes a code for an address, in place of its last one. Wrong tries go on counting. */
export function issueCode(context: IContext, address: string): Promise<string> {
    return inTransaction(context, async ({ db, clock, keyring }) => {
        const now = clock.now();
        const addressDigest = keyring.digest('address', address);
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
                codeDigest: keyring.digest(`code for ${address}`, code),
                expiresAt: now + CODE_LIFETIME,
                codesSent: codesSent + 1,
                codesSentClearAt,
            })
            .where(eq(signInCodes.addressDigest, addressDigest));
        return code;
    });
}

/** Returns its refusal instead of throwing it, since a wrong try must be committed. */
async function tryCode({ db, clock, keyring }: ITransaction, address: string, code: string): Promise<Refusal | null> {
    const now = clock.now();
    const thisAddress = eq(signInCodes.addressDigest, keyring.digest('address', address));
    const [held] = await db.select().from(signInCodes).where(thisAddress).for('update');
    if (!held?.codeDigest) return new Refusal('code_expired');

    const clearAt = held.wrongTriesClearAt ?? Infinity;
    const hasCleared = now >= clearAt;
    if (held.wrongTries >= MAX_WRONG_CODES && !hasCleared)
        return new Refusal('too_many_tries', waitUntil(clearAt, now));
    if (now >= held.expiresAt) return new Refusal('code_expired');

    if (timingSafeEqual(held.codeDigest, keyring.digest(`code for ${address}`, code))) {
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
export async function spendCode(context: IContext, address: string, code: string): Promise<void> {
    const refusal = await inTransaction(context, (tx) => tryCode(tx, address, code));
    if (refusal) throw refusal;
}
