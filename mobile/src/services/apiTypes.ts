import type { TReply, TRequest } from '@leeward/core/api/route';
import type { TRouteName, TRoutes } from '@leeward/core/api/routes';

export interface ICallOptions {
    signal?: AbortSignal;
    idempotencyKey?: string;
    /** How much of the body has been sent, from 0 to 1. */
    onProgress?: (fraction: number) => void;
}

export type TCall<TName extends TRouteName> = TRequest<TRoutes[TName]> &
    (TRoutes[TName] extends { consumes: string } ? { form: FormData } : unknown);

export type TBody<TName extends TRouteName> = TCall<TName> extends { body: infer TValue } ? TValue : never;

export type TQuery<TName extends TRouteName> = TCall<TName> extends { query: infer TValue } ? TValue : never;

export type TResult<TName extends TRouteName> = TRoutes[TName] extends { produces: infer TMedia }
    ? TMedia extends `text/${string}`
        ? string
        : ArrayBuffer
    : TReply<TRoutes[TName]>;
