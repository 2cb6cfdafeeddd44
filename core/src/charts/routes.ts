import { chartSchema, clientSummarySchema } from './schemas';
import { idParams } from '../api/fields';
import { pageOf, pageQuery } from '../api/lists';
import { type TRouteTable } from '../api/route';

export const chartRoutes = {
    listOwnClients: {
        method: 'get',
        path: '/clients',
        summary: 'List the clients assigned to the caller',
        roles: ['provider'],
        audited: true,
        query: pageQuery,
        reply: pageOf(clientSummarySchema),
    },
    getChart: {
        method: 'get',
        path: '/clients/:id',
        summary: 'Read an assigned client’s flags, intake, results and ratings',
        roles: ['provider'],
        audited: true,
        params: idParams,
        reply: chartSchema,
    },
} as const satisfies TRouteTable;
