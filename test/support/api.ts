import { readFileSync } from 'node:fs';
import { Agent } from 'node:https';
import { isDeepStrictEqual } from 'node:util';

import { type TRefusal } from '@leeward/core/api/refusals';
import { IDEMPOTENCY_HEADER, type IRoute, pathTo, type TReply, type TRequest } from '@leeward/core/api/route';
import { routes, type TRouteName, type TRoutes } from '@leeward/core/api/routes';
import axios, { type AxiosInstance } from 'axios';

interface IAnyRequest {
    params?: Record<string, unknown>;
    query?: unknown;
    body?: unknown;
    /** The Idempotency-Key. */
    key?: string;
    headers?: Record<string, string>;
}

/** A function for each route. `http` is the same caller as a bare client, which accepts any status. */
export type TApi = { http: AxiosInstance } & {
    [TName in TRouteName]: (
        request?: Partial<TRequest<TRoutes[TName]>> & IAnyRequest,
    ) => Promise<TReply<TRoutes[TName]>>;
};

export interface IServerAddress {
    url: string;
    caFile: string;
}

class Refused extends Error {
    readonly code: string;
    readonly fields: TRefusal['fields'];

    constructor(
        readonly status: number,
        { code, message, fields }: TRefusal,
    ) {
        super(message);
        this.code = code;
        this.fields = fields;
    }
}

async function send(
    http: AxiosInstance,
    route: IRoute,
    { params, query, body, key, headers }: IAnyRequest = {},
): Promise<unknown> {
    const { status, data } = await http.request<unknown>({
        method: route.method,
        url: pathTo(route, params),
        params: query,
        data: body,
        headers: { ...headers, [IDEMPOTENCY_HEADER]: key },
    });
    if (status !== (route.status ?? 200)) throw new Refused(status, data as TRefusal);
    if (route.reply && !isDeepStrictEqual(route.reply.parse(data), data))
        throw new Error(`The reply to ${route.path} has more than its schema.`);
    return data;
}

/** Calls a server over real TLS, and holds every reply to the route table. A refusal is thrown as `Refused`. */
export function createApi({ url, caFile }: IServerAddress, token?: string | (() => Promise<string>)): TApi {
    const httpsAgent = new Agent({ ca: readFileSync(caFile), keepAlive: true });
    const http = axios.create({ baseURL: url, httpsAgent, proxy: false, maxRedirects: 0, validateStatus: null });
    http.interceptors.request.use(async (request) => {
        if (token) request.headers.setAuthorization(`Bearer ${typeof token === 'string' ? token : await token()}`);
        return request;
    });
    const calls = Object.entries<IRoute>(routes).map(([name, route]) => [
        name,
        (request?: IAnyRequest) => send(http, route, request),
    ]);
    return { ...Object.fromEntries(calls), http } as TApi;
}

/** "409 slot_taken" for a call that was refused, and "ok" for one that was not. */
export function outcomeOf(call: Promise<unknown>): Promise<string> {
    return call.then(
        () => 'ok',
        (error: unknown) => {
            if (error instanceof Refused) return `${error.status} ${error.code}`;
            throw error;
        },
    );
}
