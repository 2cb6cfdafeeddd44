import type { TDeletionRequest } from '@leeward/core/privacy/schemas';

import { saveFile } from '@/native/saveFile';
import type { TResult } from '@/services/apiTypes';
import { callApi, type ICallOptions } from '@/services/http/callApi';

export const fetchDeletion = (options: ICallOptions): Promise<TResult<'getDeletion'>> =>
    callApi('getDeletion', {}, options);

export const requestDeletion = (_: undefined, options: ICallOptions): Promise<TDeletionRequest> =>
    callApi('requestDeletion', {}, options);

export const withdrawDeletion = (id: string, options: ICallOptions): Promise<undefined> =>
    callApi('withdrawDeletion', { params: { id } }, options);

/** Resolves to false if the user chose no place for it. */
export async function downloadMyData(name: string, options: ICallOptions): Promise<boolean> {
    return saveFile(name, 'application/zip', await callApi('downloadMyData', {}, options));
}
