import { type IncomingMessage } from 'node:http';
import { type Duplex } from 'node:stream';

import { type RequestHandler, type Response } from 'express';
import { z } from 'zod';

export const faultSchema = z.object({
    mode: z.enum(['delay', 'drop', 'drop-reply', 'refuse', 'decline']),
    path: z.string().optional(),
    ms: z.number().default(1000),
    times: z.int().optional(),
});

type TFault = z.output<typeof faultSchema>;

export interface IFaultSwitch {
    middleware: RequestHandler;
    /** Goes first among a server's listeners for `upgrade`. A fault of any mode cuts a WebSocket. */
    onUpgrade: (request: IncomingMessage, socket: Duplex) => void;
    set: (fault: TFault | undefined) => void;
}

const EFFECTS: Record<TFault['mode'], (response: Response, next: () => void, fault: TFault) => void> = {
    delay: (_response, next, { ms }) => setTimeout(next, ms).unref(),
    drop: (response) => response.destroy(),
    'drop-reply': (response, next) => {
        const cut = (): Response => response.destroy();
        Object.assign(response, { flushHeaders: cut, write: cut, end: cut });
        next();
    },
    refuse: (response) => response.status(503).json({ code: 'unavailable', message: 'The service is unavailable.' }),
    decline: (response, next) => {
        response.locals.decline = true;
        next();
    },
};

/** Delays, drops or refuses the calls whose path starts with the fault's. */
export function createFaultSwitch(): IFaultSwitch {
    const streams = new Set<Response>();
    const sockets = new Map<Duplex, string>();
    let fault: TFault | undefined;
    let remaining = 0;
    const isAimedAt = (path: string): boolean => fault !== undefined && path.startsWith(fault.path ?? '/');

    return {
        set(next) {
            fault = next;
            remaining = next?.times ?? Infinity;
            if (next && next.path === undefined) for (const stream of streams) stream.destroy();
            for (const [socket, path] of sockets) if (isAimedAt(path)) socket.destroy();
        },
        onUpgrade({ url = '' }, socket) {
            sockets.set(
                socket.once('close', () => sockets.delete(socket)),
                url,
            );
            if (isAimedAt(url) && remaining-- > 0) socket.destroy();
        },
        middleware(request, response, next) {
            if (request.path === '/events') streams.add(response.once('close', () => streams.delete(response)));
            const isSpared = /^\/(app(\/|$)|$)/.test(request.path) || !isAimedAt(request.path);
            if (!fault || isSpared || remaining-- <= 0) next();
            else EFFECTS[fault.mode](response, next, fault);
        },
    };
}
