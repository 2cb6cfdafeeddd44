/** The ways into a signed-in account: its addresses and its devices. */

import type { TAddress, TAddressKind, TCodeEntry, TDevice } from '@leeward/core/auth/schemas';

import type { ICallOptions } from './apiTypes';
import { callApi } from './http/callApi';
import { updateSessionUser } from './session/session';

export function requestAddressCode(body: TAddress): Promise<undefined> {
    return callApi('requestAddressCode', { body });
}

export async function changeAddress(body: TCodeEntry): Promise<undefined> {
    await updateSessionUser(await callApi('changeAddress', { body }));
}

export async function removeAddress(kind: TAddressKind): Promise<undefined> {
    await updateSessionUser(await callApi('removeAddress', { params: { kind } }));
}

export async function fetchDevices(options: ICallOptions): Promise<TDevice[]> {
    return (await callApi('listDevices', {}, options)).items;
}

export function signOutDevice(id: string): Promise<undefined> {
    return callApi('signOutDevice', { params: { id } });
}
