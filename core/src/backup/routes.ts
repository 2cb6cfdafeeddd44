import { type TRouteTable } from '../api/route';

export const backupRoutes = {
    getBackup: {
        method: 'get',
        path: '/operator/backup',
        summary: 'Stream a snapshot of the whole database, which only the master key opens',
        roles: ['operator'],
        audited: true,
        produces: 'application/octet-stream',
    },
} as const satisfies TRouteTable;
