import { type TRole } from '@leeward/core/accounts/schemas';
import { type IRoute, type TInput, type TReply } from '@leeward/core/api/route';
import { type TRouteName, type TRoutes } from '@leeward/core/api/routes';
import { type TLanguage } from '@leeward/core/text/languages';
import { type Request, type Response } from 'express';

import { type IAuditEntry } from '@/platform/audit/entry';
import { type IContext } from '@/platform/context';
import { type ITransaction } from '@/platform/transaction';

export interface ISignedInUser {
    id: string;
    role: TRole;
    timeZone: string;
    language: TLanguage;
    signInId: string;
    accessExpiresAt: number;
}

export const OPERATOR = { id: 'operator', role: 'operator', language: 'en' } as const;

export type TCaller = ISignedInUser | typeof OPERATOR;

/** Who holds this bearer token, if anyone. */
export type TAuthenticate = (context: IContext, token: string) => Promise<TCaller | undefined>;

/** One request that has passed its route's role check. */
export interface ICall<TWho = ISignedInUser> extends IContext {
    caller: TWho;
    request: Request;
    response: Response;
    audit: IAuditEntry;
    /** The call's change. Its audit entry commits with it. */
    transaction: <TResult>(work: (tx: ITransaction) => Promise<TResult>) => Promise<TResult>;
    /**
     * A transaction that a repeat of the same Idempotency-Key skips. `work` gives `id` to whatever it creates, and
     * every repeat resolves to that same id.
     */
    once: (work: (tx: ITransaction, id: string) => Promise<unknown>) => Promise<string>;
}

type TCallerWith<TAllowed> = TAllowed extends 'operator' ? typeof OPERATOR : ISignedInUser;
type TCallerOf<TRoute extends IRoute> = TRoute['roles'] extends readonly (infer TAllowed)[]
    ? TCallerWith<TAllowed>
    : null;

/** A call to the named route, or routes, with its checked `params`, `query` and `body`. */
export type TCall<TName extends TRouteName> = TName extends unknown
    ? ICall<TCallerOf<TRoutes[TName]>> & TInput<TRoutes[TName]>
    : never;

export type TReplyTo<TName extends TRouteName> = TReply<TRoutes[TName]>;

type TResult<TName extends TRouteName> =
    TReplyTo<TName> extends undefined ? Promise<void> : TReplyTo<TName> | Promise<TReplyTo<TName>>;

export type THandlers<TTable> = { [TName in keyof TTable & TRouteName]: (call: TCall<TName>) => TResult<TName> };
