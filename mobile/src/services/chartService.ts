import type { TChart, TClientSummary } from '@leeward/core/charts/schemas';
import type { TFlag } from '@leeward/core/safety/schemas';

import { asApiError } from './apiError';
import { allPages } from './http/allPages';
import { callApi, type ICallOptions } from './http/callApi';

export function fetchClients(options: ICallOptions): Promise<TClientSummary[]> {
    return allPages((cursor) => callApi('listOwnClients', { query: { cursor } }, options));
}

/** Null for a client who is not this provider's. As an answer and not an error, it replaces a cached chart. */
export function fetchChart(id: string, options: ICallOptions): Promise<TChart | null> {
    return callApi('getChart', { params: { id } }, options).catch((error: unknown) => {
        if (asApiError(error).code === 'not_found') return null;
        throw error;
    });
}

export function fetchOpenFlags(options: ICallOptions): Promise<TFlag[]> {
    return allPages((cursor) => callApi('listFlags', { query: { cursor } }, options));
}

export async function acknowledgeFlags(ids: string[]): Promise<undefined> {
    await Promise.all(ids.map((id) => callApi('acknowledgeFlag', { params: { id } })));
}
