/**
 * Tokens are random and stored only as digests. Every call looks its sign-in up anyway, so that signing out works at
 * once; a signed token would add work and a key, and nothing else.
 */

import { randomBytes } from 'node:crypto';

import { type TTokens } from '@leeward/core/auth/schemas';
import { and, isNull, type SQL } from 'drizzle-orm';

import { type IContext } from '@/platform/context';
import { only } from '@/platform/database/queries';
import { toSignIn, toUser } from '@/platform/live/channels';
import { type ITransaction } from '@/platform/transaction';

import { signIns, tokenPairs } from './tables';

export const newToken = (): string => randomBytes(32).toString('base64url');

export function tokenDigest({ keyring }: IContext, token: string): Buffer {
    return keyring.digest('token', token);
}

export async function issueTokens(tx: ITransaction, signInId: string, parentId: string | null): Promise<TTokens> {
    const tokens = { accessToken: newToken(), refreshToken: newToken() };
    await tx.db.insert(tokenPairs).values({
        signInId,
        parentId,
        accessDigest: tokenDigest(tx, tokens.accessToken),
        refreshDigest: tokenDigest(tx, tokens.refreshToken),
        issuedAt: tx.clock.now(),
    });
    return tokens;
}

export async function startSignIn(tx: ITransaction, userId: string, deviceName?: string): Promise<TTokens> {
    const now = tx.clock.now();
    const signIn = only(
        await tx.db.insert(signIns).values({ userId, deviceName, createdAt: now, refreshedAt: now }).returning(),
    );
    return issueTokens(tx, signIn.id, null);
}

export async function endSignIns(tx: ITransaction, which: SQL): Promise<void> {
    const ended = await tx.db
        .update(signIns)
        .set({ endedAt: tx.clock.now(), pushToken: null, pushPlatform: null })
        .where(and(which, isNull(signIns.endedAt)))
        .returning();
    for (const { id, userId } of ended) {
        tx.publish(toSignIn(id), 'ended');
        tx.publish(toUser(userId), { topic: 'me' });
    }
}
