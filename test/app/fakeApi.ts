import { refusalStatuses, type TRefusalCode } from '@leeward/core/api/refusals';
import { routes, type TRouteName } from '@leeward/core/api/routes';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { httpClient } from '@/services/http/client';

interface IFakeCall {
    params: Record<string, string>;
    query: unknown;
    body: unknown;
    headers: Record<string, unknown>;
}

type THandlers = Partial<Record<TRouteName, (call: IFakeCall) => unknown>>;

export class FakeReply {
    constructor(
        readonly status: number,
        readonly data: unknown,
    ) {}
}

export function refusal(code: TRefusalCode, message: string = code, fields?: Record<string, string>): FakeReply {
    return new FakeReply(refusalStatuses[code], { code, message, fields });
}

/** A handler for a call that gets no reply. */
export function noReply(): never {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

function routeOf({ method, url = '' }: InternalAxiosRequestConfig): [TRouteName, Record<string, string>] {
    for (const [name, route] of Object.entries(routes)) {
        const match = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(new URL(url).pathname);
        if (match && route.method === method) return [name as TRouteName, { ...match.groups }];
    }
    throw new Error(`No route has the address ${url}.`);
}

/** Answers the app's real HTTP client in place of the network. A route with no handler is refused as not found. */
export function fakeApi(handlers: THandlers): { calls: (name: TRouteName) => IFakeCall[] } {
    const made: [TRouteName, IFakeCall][] = [];

    httpClient.defaults.adapter = async (config) => {
        const [name, params] = routeOf(config);
        const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
        const call: IFakeCall = { params, query: config.params, body, headers: config.headers.toJSON() };
        made.push([name, call]);

        const answer = await (handlers[name] ?? (() => refusal('not_found', `No handler for ${name}.`)))(call);
        const { status, data } = answer instanceof FakeReply ? answer : new FakeReply(200, answer);
        return { status, data, statusText: '', headers: {}, config };
    };

    return { calls: (name) => made.filter(([called]) => called === name).map(([, call]) => call) };
}
