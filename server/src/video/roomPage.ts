import { ROOM_PATH } from '@leeward/core/video/policy';
import { Router, static as serveFiles } from 'express';
import { contentSecurityPolicy } from 'helmet';

import { type IContext } from '@/platform/context';

const SELF = ["'self'"];

/** The same for everyone, and no secret: the app hands it the token in a message. */
export function roomPage({ assets }: IContext): Router {
    return Router().use(
        ROOM_PATH,
        contentSecurityPolicy({
            useDefaults: false,
            directives: {
                defaultSrc: ["'none'"],
                scriptSrc: SELF,
                styleSrc: SELF,
                connectSrc: SELF,
                frameAncestors: SELF,
            },
        }),
        serveFiles(assets.room),
    );
}
