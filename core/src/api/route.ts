import { type z } from 'zod';

import { type TRole } from '../accounts/schemas';

export type TCallerRole = TRole | 'operator';

/** One call of the API. The server's checks, the app's client and the OpenAPI document are all made from these. */
export interface IRoute {
    method: 'get' | 'post' | 'put' | 'patch' | 'delete';
    path: string;
    summary: string;
    roles: readonly TCallerRole[] | 'anyone';
    /**
     * Whether a successful call enters the audit log. Changes do, and so do reads that can show a client's record,
     * unless the client is the reader.
     */
    audited: boolean;
    /** Takes an `Idempotency-Key`. */
    idempotent?: true;
    /** Every change counts against its user's limit. This names one for its network too, or exempts it from all. */
    limit?: 'codes' | 'guesses' | 'none';
    params?: z.ZodObject;
    query?: z.ZodObject;
    body?: z.ZodType;
    /** The media type of a body that is not JSON. The handler reads it. */
    consumes?: string;
    /** 200 unless given. */
    status?: 201 | 202 | 204;
    reply?: z.ZodType;
    /** The media type of a reply that is not JSON. The handler writes it. */
    produces?: string;
}

export type TRouteTable = Record<string, IRoute>;

type TPart = 'params' | 'query' | 'body';

/** What a caller sends. */
export type TRequest<TRoute extends IRoute> = { [TKey in TPart & keyof TRoute]: z.input<TRoute[TKey]> };

/** What a handler receives, checked and normalised. */
export type TInput<TRoute extends IRoute> = { [TKey in TPart & keyof TRoute]: z.output<TRoute[TKey]> };

export type TReply<TRoute extends IRoute> = TRoute extends { reply: z.ZodType } ? z.output<TRoute['reply']> : undefined;

export const IDEMPOTENCY_HEADER = 'Idempotency-Key';

/** On every reply: the server's clock as an instant, by which the app corrects its own. */
export const SERVER_TIME_HEADER = 'Leeward-Time';

export function pathTo(route: IRoute, params: Record<string, unknown> = {}): string {
    return route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}
