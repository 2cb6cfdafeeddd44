import type { IRoute } from '@leeward/core/api/route';
import { routes, type TRouteName } from '@leeward/core/api/routes';

import type { ICallOptions, TCall, TResult } from '@/services/apiTypes';

import { authorized } from './authorized';
import { send } from './send';

export type { ICallOptions };

/** Calls a route of the route table by its name. It rejects with an `ApiError`. */
export async function callApi<TName extends TRouteName>(
    name: TName,
    call: TCall<TName>,
    options: ICallOptions = {},
): Promise<TResult<TName>> {
    const { roles }: IRoute = routes[name];
    if (roles === 'anyone') return send(name, call, options);
    return authorized((accessToken) => send(name, call, { ...options, accessToken }));
}
