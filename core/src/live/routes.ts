import { type TRouteTable } from '../api/route';

export const liveRoutes = {
    streamEvents: {
        method: 'get',
        path: '/events',
        summary: 'Stream `{topic, id}` for each change, until sign-out or the access token expires',
        roles: ['client', 'provider'],
        audited: false,
        produces: 'text/event-stream',
    },
} as const satisfies TRouteTable;
