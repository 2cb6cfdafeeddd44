import type { TUser } from '@leeward/core/accounts/schemas';

import type { ICallOptions, TBody, TResult } from './apiTypes';
import { callApi } from './http/callApi';
import { updateSessionUser } from './session/session';

export async function refreshProfile(options: ICallOptions): Promise<TUser> {
    const user = await callApi('getMe', {}, options);
    await updateSessionUser(user);
    return user;
}

export async function updateProfile(body: TBody<'updateMe'>): Promise<TUser> {
    const user = await callApi('updateMe', { body });
    await updateSessionUser(user);
    return user;
}

export function fetchClinic(options: ICallOptions): Promise<TResult<'getClinic'>> {
    return callApi('getClinic', {}, options);
}
