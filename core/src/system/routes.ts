import { z } from 'zod';

import { type TRouteTable } from '../api/route';

export const systemRoutes = {
    getHealth: {
        method: 'get',
        path: '/health',
        summary: 'Answer while the server is running',
        roles: 'anyone',
        audited: false,
        reply: z.object({ status: z.literal('ok') }),
    },
    getReadiness: {
        method: 'get',
        path: '/ready',
        summary: 'Answer while the database does too, and with 503 otherwise',
        roles: 'anyone',
        audited: false,
        reply: z.object({ status: z.literal('ready') }),
    },
    getOpenApi: {
        method: 'get',
        path: '/openapi.json',
        summary: 'Describe this API',
        roles: 'anyone',
        audited: false,
        reply: z.looseObject({ openapi: z.string() }),
    },
} as const satisfies TRouteTable;
