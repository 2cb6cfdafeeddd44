import { deviceNameSchema, type TAddress, type TCodeEntry, type TTokens } from '@leeward/core/auth/schemas';

import { deviceName } from '@/native/deviceName';
import { phoneTimeZone } from '@/native/phoneTimeZone';

import { asApiError } from './apiError';
import type { ICallOptions, TResult } from './apiTypes';
import { callApi } from './http/callApi';
import { send } from './http/send';
import { heldCredentials, storedCredentials } from './session/credentials';
import { beginSession, endSession } from './session/session';

export function fetchSignInMethods(options: ICallOptions): Promise<TResult<'getSignInMethods'>> {
    return callApi('getSignInMethods', {}, options);
}

export function requestCode(address: TAddress): Promise<undefined> {
    return callApi('requestCode', { body: address });
}

export async function signIn(entry: TCodeEntry): Promise<undefined> {
    // An odd model name is left out: it must never stand between someone and their care.
    const device = { timeZone: phoneTimeZone(), deviceName: deviceNameSchema.safeParse(deviceName()).data };
    const { user, ...tokens } = await callApi('verifyCode', { body: { ...entry, ...device } });
    await beginSession(user, tokens);
}

async function revoke({ accessToken, refreshToken }: TTokens): Promise<void> {
    try {
        await send('logOut', {}, { accessToken });
    } catch (error) {
        if (!asApiError(error).isUnauthorized) throw error;
        const renewed = await send('refreshTokens', { body: { refreshToken } });
        await send('logOut', {}, { accessToken: renewed.accessToken });
    }
}

/** Wipes the phone without waiting for the server. Offline, the tokens are destroyed unrevoked, and lapse. */
export async function logOut(reason: 'loggedOut' | 'idle' = 'loggedOut'): Promise<undefined> {
    const held = heldCredentials();
    if (!held) return;
    const stored = await storedCredentials();
    revoke(stored?.userId === held.userId ? stored : held).catch(() => undefined);
    await endSession(reason);
}
