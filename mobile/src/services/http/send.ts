import { IDEMPOTENCY_HEADER, type IRoute, pathTo, SERVER_TIME_HEADER } from '@leeward/core/api/route';
import { routes, type TRouteName } from '@leeward/core/api/routes';
import { MINUTE, SECOND } from '@leeward/core/time/units';
import { type AxiosRequestConfig, isCancel, type ResponseType } from 'axios';

import { apiUrl } from '@/config/settings';
import { i18n } from '@/i18n';
import type { ICallOptions, TCall, TResult } from '@/services/apiTypes';
import { correctClock } from '@/stores/clockStore';
import { setOffline } from '@/stores/connectionStore';

import { isCertificateFailure } from './certificateFailure';
import { httpClient } from './client';
import { errorOfReply, offlineError, untrustedError } from './failures';

export const READ_TIMEOUT = 6 * SECOND;
/** Longer than the server waits for the card gateway, so that its answer about a slow charge still arrives. */
const WRITE_TIMEOUT = 15 * SECOND;
const FILE_TIMEOUT = 2 * MINUTE;

interface IParts {
    params?: Record<string, unknown>;
    query?: unknown;
    body?: unknown;
    form?: FormData;
}

interface ISendOptions extends ICallOptions {
    accessToken?: string;
}

function timeoutOf({ method, consumes, produces }: IRoute): number {
    if (consumes ?? produces) return FILE_TIMEOUT;
    return method === 'get' ? READ_TIMEOUT : WRITE_TIMEOUT;
}

function responseTypeOf({ produces }: IRoute): ResponseType {
    if (!produces) return 'json';
    return produces.startsWith('text/') ? 'text' : 'arraybuffer';
}

function requestOf(route: IRoute, { params, query, body, form }: IParts, options: ISendOptions): AxiosRequestConfig {
    const { accessToken, idempotencyKey, signal, onProgress } = options;
    return {
        method: route.method,
        url: apiUrl(pathTo(route, params)),
        params: query,
        data: form ?? body,
        headers: {
            'Accept-Language': i18n.language,
            ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
            ...(route.idempotent && { [IDEMPOTENCY_HEADER]: idempotencyKey }),
            ...(route.consumes && { 'Content-Type': route.consumes }),
        },
        responseType: responseTypeOf(route),
        timeout: timeoutOf(route),
        signal,
        onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
    };
}

/** Makes one request, and learns from it what time it is and whether the API is there. */
export async function send<TName extends TRouteName>(
    name: TName,
    call: TCall<TName>,
    options: ISendOptions = {},
): Promise<TResult<TName>> {
    const request = requestOf(routes[name], call, options);
    const { status, headers, data } = await httpClient.request<TResult<TName>>(request).catch((error: unknown) => {
        if (isCancel(error)) throw error;
        const isUntrusted = isCertificateFailure(error);
        setOffline(true, isUntrusted);
        throw isUntrusted ? untrustedError() : offlineError();
    });

    correctClock(headers[SERVER_TIME_HEADER.toLowerCase()]);
    const failure = status < 300 ? null : errorOfReply(status, data);
    setOffline(failure?.code === 'offline');
    if (failure) throw failure;
    return data;
}
