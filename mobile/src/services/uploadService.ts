import { type TUpload, UPLOAD_FIELD, uploadIdOf } from '@leeward/core/uploads/schemas';
import { fromByteArray } from 'base64-js';

import { formPartOf } from '@/native/photoFiles';

import type { ICallOptions } from './apiTypes';
import { callApi } from './http/callApi';

const FIRST_BYTE_OF_PNG = 0x89;

export async function uploadPhoto(uri: string, options: ICallOptions): Promise<TUpload> {
    const form = new FormData();
    form.append(UPLOAD_FIELD, await formPartOf(uri));
    return callApi('createUpload', { form }, options);
}

/** As a data: address, so that the image exists in memory alone. */
export async function fetchImage(url: string, options: ICallOptions): Promise<string> {
    const bytes = new Uint8Array(await callApi('getUpload', { params: { id: uploadIdOf(url) } }, options));
    return `data:image/${bytes[0] === FIRST_BYTE_OF_PNG ? 'png' : 'jpeg'};base64,${fromByteArray(bytes)}`;
}
