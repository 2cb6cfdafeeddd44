import { z } from 'zod';

import { deletionRequestSchema, openDeletionSchema } from './schemas';
import { idParams } from '../api/fields';
import { pageOf, pageQuery } from '../api/lists';
import { type TRouteTable } from '../api/route';

export const privacyRoutes = {
    downloadMyData: {
        method: 'get',
        path: '/me/data',
        summary: 'Download everything of the client’s: a page to read, the same as JSON, and their images',
        roles: ['client'],
        audited: false,
        produces: 'application/zip',
    },
    getDeletion: {
        method: 'get',
        path: '/me/deletion',
        summary: 'Read the caller’s open deletion request, and how long a clinical record is kept',
        roles: ['client', 'provider'],
        audited: false,
        reply: z.object({ request: deletionRequestSchema.nullable(), retentionYears: z.int() }),
    },
    requestDeletion: {
        method: 'post',
        path: '/deletion-requests',
        summary: 'Ask the coordinator to delete the caller’s account; one request at a time',
        roles: ['client', 'provider'],
        audited: true,
        idempotent: true,
        status: 201,
        reply: deletionRequestSchema,
    },
    withdrawDeletion: {
        method: 'delete',
        path: '/deletion-requests/:id',
        summary: 'Take a request back, until the coordinator has begun',
        roles: ['client', 'provider'],
        audited: true,
        params: idParams,
        status: 204,
    },
    listDeletionRequests: {
        method: 'get',
        path: '/operator/deletion-requests',
        summary: 'List the open deletion requests, newest first',
        roles: ['operator'],
        audited: true,
        query: pageQuery,
        reply: pageOf(openDeletionSchema),
    },
    carryOutDeletion: {
        method: 'post',
        path: '/operator/deletion-requests/:id/carry-out',
        summary: 'Erase a client’s personal data and seal their record, or retire a provider',
        roles: ['operator'],
        audited: true,
        params: idParams,
        reply: deletionRequestSchema,
    },
} as const satisfies TRouteTable;
