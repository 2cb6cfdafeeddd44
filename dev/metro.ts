import { type Server } from 'node:https';
import { Socket } from 'node:net';

import { type RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

const METRO_PATHS = /^\/(app|assets|_expo|hot|message|symbolicate|logs)(\/|$)|\.(bundle|map)$/;

interface IMetroProxy {
    middleware: RequestHandler;
    carrySockets: (listener: Server) => void;
}

/** Serves the app from Metro through our own HTTPS origin, so that it reloads on change and still calls no http://. */
export function createMetroProxy(port: string): IMetroProxy {
    const target = `http://localhost:${port}`;
    const proxy = createProxyMiddleware({
        target,
        pathFilter: (path) => METRO_PATHS.test(path),
        headers: { origin: target },
        changeOrigin: true,
    });
    return {
        middleware: (request, response, next) => void proxy(request, response, next),
        carrySockets(listener) {
            // The server refuses a socket that is not its own, so it must never be offered Metro's.
            const [serve] = listener.listeners('upgrade') as (typeof proxy.upgrade)[];
            listener.removeAllListeners('upgrade').on('upgrade', (request, socket, head) => {
                const isMetros = METRO_PATHS.test(new URL(request.url ?? '/', target).pathname);
                if (socket instanceof Socket) (isMetros ? proxy.upgrade : serve)?.(request, socket, head);
            });
        },
    };
}
