import { timingSafeEqual } from 'node:crypto';

import { ACCESS_TOKEN_LIFETIME } from '@leeward/core/auth/policy';
import { and, eq, isNull, sql } from 'drizzle-orm';

import { users } from '@/accounts/tables';
import { type IContext } from '@/platform/context';
import { prepared } from '@/platform/database/queries';
import { OPERATOR, type TCaller } from '@/platform/http/call';

import { tokenDigest } from './signIns';
import { signIns, tokenPairs } from './tables';

const holderOf = prepared('token_holder', (db) =>
    db
        .select({
            id: users.id,
            role: users.role,
            timeZone: users.timeZone,
            language: users.language,
            signInId: tokenPairs.signInId,
            issuedAt: tokenPairs.issuedAt,
        })
        .from(tokenPairs)
        .innerJoin(signIns, eq(signIns.id, tokenPairs.signInId))
        .innerJoin(users, eq(users.id, signIns.userId))
        .where(
            and(
                eq(tokenPairs.accessDigest, sql.placeholder('digest')),
                isNull(signIns.endedAt),
                isNull(users.deletedAt),
            ),
        ),
);

export async function authenticate(context: IContext, token: string): Promise<TCaller | undefined> {
    const digest = tokenDigest(context, token);
    const [holder] = await holderOf(context.db).execute({ digest });
    if (!holder)
        return timingSafeEqual(digest, tokenDigest(context, context.keyring.operatorKey)) ? OPERATOR : undefined;

    const accessExpiresAt = holder.issuedAt + ACCESS_TOKEN_LIFETIME;
    return context.clock.now() < accessExpiresAt ? { ...holder, accessExpiresAt } : undefined;
}
