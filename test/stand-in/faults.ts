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
    let fault: TFault | undefined;
    let remaining = 0;

    return {
        set(next) {
            fault = next;
            remaining = next?.times ?? Infinity;
            if (next && next.path === undefined) for (const stream of streams) stream.destroy();
        },
        middleware(request, response, next) {
            if (request.path === '/events') streams.add(response.once('close', () => streams.delete(response)));
            const isSpared = /^\/(app(\/|$)|$)/.test(request.path) || !request.path.startsWith(fault?.path ?? '/');
            if (!fault || isSpared || remaining-- <= 0) next();
            else EFFECTS[fault.mode](response, next, fault);
        },
    };
}
