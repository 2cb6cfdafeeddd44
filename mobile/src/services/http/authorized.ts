/**
 * A refresh token works once, and using it again ends the sign-in. So calls that meet a 401 together share one
 * refresh, and browser tabs take turns. Only the server's own rejection signs anyone out: an outage never does.
 */
import { i18n } from '@/i18n';
import { withLock } from '@/native/locks';
import { ApiError } from '@/services/apiError';
import {
    hasExpired,
    heldCredentials,
    holdCredentials,
    type ICredentials,
    newCredentials,
    storeCredentials,
    storedCredentials,
} from '@/services/session/credentials';
import { endSession } from '@/services/session/session';

import { send } from './send';

interface IRenewal {
    credentials: ICredentials;
    /** False for tokens taken over from another tab, which may have expired too. */
    isFresh: boolean;
}

const renewals = new WeakMap<ICredentials, Promise<IRenewal>>();

const signedOutError = (): ApiError => new ApiError('sign_in_ended', i18n.t('auth.ended.expired'), 401);
const isUnauthorized = (error: unknown): error is ApiError => error instanceof ApiError && error.isUnauthorized;
const isSignedIn = ({ userId }: ICredentials): boolean => heldCredentials()?.userId === userId;

async function exchange(stale: ICredentials): Promise<IRenewal> {
    const stored = await storedCredentials();
    if (stored?.userId !== stale.userId || !isSignedIn(stale)) throw signedOutError();
    if (stored.refreshToken !== stale.refreshToken) {
        holdCredentials(stored);
        return { credentials: stored, isFresh: false };
    }

    const tokens = await send('refreshTokens', { body: { refreshToken: stale.refreshToken } });
    if (!isSignedIn(stale)) throw signedOutError();
    const credentials = newCredentials(stale.userId, tokens);
    await storeCredentials(credentials);
    return { credentials, isFresh: true };
}

function renew(stale: ICredentials): Promise<IRenewal> {
    const renewal =
        renewals.get(stale) ?? withLock('refresh', () => exchange(stale)).finally(() => renewals.delete(stale));
    renewals.set(stale, renewal);
    return renewal;
}

async function attempt<TResult>(
    call: (accessToken: string) => Promise<TResult>,
    { credentials, isFresh }: IRenewal,
): Promise<TResult> {
    try {
        return await call(credentials.accessToken);
    } catch (error) {
        if (!isUnauthorized(error) || error.code === 'account_deleted' || isFresh) throw error;
        return attempt(call, await renew(credentials));
    }
}

/** Makes a call with the access token, renewing it if it has expired or the server asks. */
export async function authorized<TResult>(call: (accessToken: string) => Promise<TResult>): Promise<TResult> {
    const credentials = heldCredentials();
    if (!credentials) throw signedOutError();
    try {
        return await attempt(
            call,
            hasExpired(credentials) ? await renew(credentials) : { credentials, isFresh: false },
        );
    } catch (error) {
        if (isUnauthorized(error) && isSignedIn(credentials)) {
            await endSession(error.code === 'account_deleted' ? 'deleted' : 'expired');
        }
        throw error;
    }
}
