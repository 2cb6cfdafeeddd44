import { REFRESH_TOKEN_LIFETIME } from '@leeward/core/auth/policy';
import { and, eq, isNotNull, lt, notExists, notInArray } from 'drizzle-orm';

import { users } from '@/accounts/tables';
import { type IContext } from '@/platform/context';

import { signInCodes, signIns, tokenPairs } from './tables';

/** A deleted account's digests stay, so that a phone opened long afterwards still learns that it must wipe itself. */
export async function forgetExpired({ db, clock }: IContext): Promise<void> {
    const cutoff = clock.now() - REFRESH_TOKEN_LIFETIME;
    const isDeleted = and(eq(users.id, signIns.userId), isNotNull(users.deletedAt));
    const ofDeletedUsers = db.select({ id: signIns.id }).from(signIns).innerJoin(users, isDeleted);

    await db.delete(signInCodes).where(lt(signInCodes.expiresAt, cutoff));
    await db
        .delete(signIns)
        .where(and(lt(signIns.refreshedAt, cutoff), notExists(db.select().from(users).where(isDeleted))));
    await db
        .delete(tokenPairs)
        .where(and(lt(tokenPairs.issuedAt, cutoff), notInArray(tokenPairs.signInId, ofDeletedUsers)));
}
