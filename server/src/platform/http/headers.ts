import { SERVER_TIME_HEADER } from '@leeward/core/api/route';
import { DAY, SECOND, toIso } from '@leeward/core/time/units';
import { type RequestHandler } from 'express';
import helmet from 'helmet';

import { type IContext } from '@/platform/context';

/** For every reply. A page that needs more than "nothing is allowed" sets its own policy over this one. */
export function standardHeaders({ clock }: IContext): RequestHandler[] {
    return [
        helmet({
            strictTransportSecurity: { maxAge: (730 * DAY) / SECOND },
            contentSecurityPolicy: {
                useDefaults: false,
                directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
            },
        }),
        (_request, response, next) => {
            response.setHeader('Cache-Control', 'no-store').setHeader(SERVER_TIME_HEADER, toIso(clock.now()));
            next();
        },
    ];
}
