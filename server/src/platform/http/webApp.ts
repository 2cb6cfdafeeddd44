import { extname } from 'node:path';

import { Router } from 'express';
import serveCompressed from 'express-static-gzip';
import { contentSecurityPolicy } from 'helmet';

import { type IContext } from '@/platform/context';

export const WEB_APP_PATH = '/app';

const CONTENT_HASH = /[0-9a-f]{32}[^/\\]*$/;

/** The app's web build. */
export function webApp({ assets, settings }: IContext): Router {
    const cardForm = settings.gateway ? [new URL(settings.gateway.url).origin] : [];
    return Router()
        .use(
            contentSecurityPolicy({
                useDefaults: false,
                directives: {
                    defaultSrc: ["'none'"],
                    scriptSrc: ["'self'"],
                    // react-native-web writes its styles at run time.
                    styleSrc: ["'self'", "'unsafe-inline'"],
                    imgSrc: ["'self'", 'data:', 'blob:'],
                    connectSrc: ["'self'", 'data:', 'blob:', ...cardForm],
                    frameSrc: ["'self'"],
                    frameAncestors: ["'none'"],
                    baseUri: ["'none'"],
                    formAction: ["'none'"],
                },
            }),
            serveCompressed(assets.webApp, {
                index: false,
                enableBrotli: true,
                orderPreference: ['br'],
                serveStatic: {
                    setHeaders(response, file) {
                        if (CONTENT_HASH.test(file))
                            response.setHeader('Cache-Control', 'public, max-age=31536000, immutable');
                    },
                },
            }),
        )
        .get('/{*screen}', (request, response, next) => {
            if (extname(request.path)) next();
            else response.sendFile('index.html', { root: assets.webApp });
        });
}
