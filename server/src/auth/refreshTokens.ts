import { REFRESH_TOKEN_LIFETIME } from '@leeward/core/auth/policy';
import { type TTokens } from '@leeward/core/auth/schemas';
import { eq } from 'drizzle-orm';

import { users } from '@/accounts/tables';
import { writeAudit } from '@/platform/audit/entry';
import { type TCall } from '@/platform/http/call';
import { Refusal } from '@/platform/refusal';

import { endSignIns, issueTokens, tokenDigest } from './signIns';
import { signIns, tokenPairs } from './tables';

/**
 * A refresh token is good if it succeeds the one that was spent last, or is that very one again: its reply was lost.
 * Any other is in two hands, and ends the sign-in for both.
 */
export async function refreshTokens(call: TCall<'refreshTokens'>): Promise<TTokens> {
    const tokens = await call.transaction(async (tx) => {
        const [found] = await tx.db
            .select({ pair: tokenPairs, signIn: signIns, deletedAt: users.deletedAt })
            .from(tokenPairs)
            .innerJoin(signIns, eq(signIns.id, tokenPairs.signInId))
            .innerJoin(users, eq(users.id, signIns.userId))
            .where(eq(tokenPairs.refreshDigest, tokenDigest(tx, call.body.refreshToken)))
            .for('no key update', { of: signIns });
        if (!found) return null;
        if (found.deletedAt !== null) throw new Refusal('account_deleted');

        const { pair, signIn } = found;
        const now = tx.clock.now();
        if (signIn.endedAt !== null || now >= pair.issuedAt + REFRESH_TOKEN_LIFETIME) return null;

        if (signIn.lastSpentPairId !== pair.parentId && signIn.lastSpentPairId !== pair.id) {
            await endSignIns(tx, eq(signIns.id, signIn.id));
            await writeAudit(tx, { ...call.audit, action: 'refreshReplayed', targetId: signIn.userId });
            return null;
        }
        await tx.db
            .update(signIns)
            .set({ lastSpentPairId: pair.id, refreshedAt: now })
            .where(eq(signIns.id, signIn.id));
        return issueTokens(tx, signIn.id, pair.id);
    });

    if (!tokens) throw new Refusal('sign_in_ended');
    return tokens;
}
