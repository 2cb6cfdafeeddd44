import { type IRoute } from '@leeward/core/api/route';
import { routes } from '@leeward/core/api/routes';
import { type Request, type RequestHandler, Router } from 'express';

import { type IContext } from '@/platform/context';
import { type IFeature } from '@/platform/feature';
import { createLimits, type TAdmit } from '@/platform/limits/limits';
import { Refusal } from '@/platform/refusal';

import { type TAuthenticate, type TCaller } from './call';
import { languageOf } from './language';
import { type IEndpoint, perform } from './perform';
import { readJson } from './readJson';
import { checkInput } from './validation';

async function identify(context: IContext, authenticate: TAuthenticate, request: Request): Promise<TCaller> {
    const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    const caller = token && (await authenticate(context, token));
    if (!caller) throw new Refusal('unauthenticated');
    return caller;
}

function serve(context: IContext, authenticate: TAuthenticate, admit: TAdmit, endpoint: IEndpoint): RequestHandler {
    const { route } = endpoint;
    return async (request, response) => {
        response.locals.route = endpoint.name;
        const caller = route.roles === 'anyone' ? null : await identify(context, authenticate, request);
        response.locals.language = caller?.language;
        if (caller && !route.roles.includes(caller.role)) throw new Refusal('forbidden');
        await admit(route, caller, request);

        if (route.body) await readJson(request, response);
        const input = checkInput(route, request, () => languageOf(request, caller?.language));

        response.status(route.status ?? 200);
        const reply = await perform(context, endpoint, { caller, request, response }, input);
        if (route.reply) response.json(reply);
        else if (!route.produces) response.end();
    };
}

/** Serves the route table: who is calling, whether they may, what they sent, and then the handler. */
export function createRouter(context: IContext, features: IFeature[], authenticate: TAuthenticate): Router {
    const handlers = new Map(features.flatMap((feature) => Object.entries<IEndpoint['handler']>(feature.handlers)));
    const admit = createLimits(context);
    const router = Router();
    for (const [name, route] of Object.entries<IRoute>(routes)) {
        const handler = handlers.get(name);
        if (!handler) throw new Error(`No feature handles the route ${name}.`);
        router[route.method](route.path, serve(context, authenticate, admit, { name, route, handler }));
    }
    return router;
}
