import { timingSafeEqual } from 'node:crypto';

import { ACCESS_TOKEN_LIFETIME } from '@leeward/core/auth/policy';
import { and, eq, isNull } from 'drizzle-orm';

import { users } from '@/accounts/tables';
import { type IContext } from '@/platform/context';
import { lookUp } from '@/platform/database/lookUp';
import { OPERATOR, type TCaller } from '@/platform/http/call';

import { tokenDigest } from './signIns';
import { signIns, tokenPairs } from './tables';

const holderOf = lookUp(
    (db, isWanted) =>
        db
            .select({
                id: users.id,
                role: users.role,
                timeZone: users.timeZone,
                language: users.language,
                signInId: tokenPairs.signInId,
                issuedAt: tokenPairs.issuedAt,
                digest: tokenPairs.accessDigest,
            })
            .from(tokenPairs)
            .innerJoin(signIns, eq(signIns.id, tokenPairs.signInId))
            .innerJoin(users, eq(users.id, signIns.userId))
            .where(and(isWanted, isNull(signIns.endedAt), isNull(users.deletedAt))),
    { name: 'token_holders', by: tokenPairs.accessDigest, keyOf: ({ digest }) => digest, waitsForOthers: true },
);

export async function authenticate(context: IContext, token: string): Promise<TCaller | undefined> {
    const digest = tokenDigest(context, token);
    const holder = await holderOf(context.db, digest);
    if (!holder)
        return timingSafeEqual(digest, tokenDigest(context, context.keyring.operatorKey)) ? OPERATOR : undefined;

    const { id, role, timeZone, language, signInId, issuedAt } = holder;
    const accessExpiresAt = issuedAt + ACCESS_TOKEN_LIFETIME;
    return context.clock.now() < accessExpiresAt
        ? { id, role, timeZone, language, signInId, accessExpiresAt }
        : undefined;
}
