import { type TRouteName } from '@leeward/core/api/routes';

import { type TestClinic, type TPerson } from '../../support/TestClinic';

/** `owner` is the client whom the request is about, and `provider` the one assigned to them. */
export const EVERYONE = ['owner', 'provider', 'operator', 'otherClient', 'otherProvider', 'nobody'] as const;
export const ANY_CLIENT = ['owner', 'otherClient'] as const;
export const ANY_PROVIDER = ['provider', 'otherProvider'] as const;
export const ANY_USER = [...ANY_CLIENT, ...ANY_PROVIDER] as const;

export type TActor = (typeof EVERYONE)[number];

/** New people for every request. The provider keeps office hours, and the clock is at `START`. */
export interface IScene {
    clinic: TestClinic;
    owner: TPerson;
    provider: TPerson;
}

export interface ISampleRequest {
    params?: Record<string, unknown>;
    query?: Record<string, unknown>;
    /** JSON, or FormData. */
    body?: unknown;
    headers?: Record<string, string>;
}

/** All that the permission, marker and odd-input tests need to know of one route. */
export interface IRouteCase {
    /** Who succeeds. The rest must get 401, 403 or 404, and no stranger's reply may show anything of the owner's. */
    allowed: readonly [TActor, ...TActor[]];
    /** Prepares a request that succeeds. For a read, it first stores a record that holds `MARKER`. */
    arrange?: (scene: IScene) => ISampleRequest | Promise<ISampleRequest>;
    /** In place of 404, where the request names no record and is refused for another reason. */
    strangersGet?: 400 | 409;
    /** For an audited route that touches no client's record. */
    concernsNoClient?: true;
    /** Free-text fields that are not confidential, such as a provider's biography, by dotted path. */
    publicText?: string[];
}

export type TRouteCases = Partial<Record<TRouteName, IRouteCase>>;
