import { z } from 'zod';

import { line } from '../api/fields';
import { type TRouteTable } from '../api/route';

export const notificationRoutes = {
    savePushToken: {
        method: 'put',
        path: '/push-token',
        summary: 'Keep this device’s push token for as long as it is signed in',
        roles: ['client', 'provider'],
        audited: false,
        body: z.object({ token: line(4096), platform: line(40) }),
        status: 204,
    },
} as const satisfies TRouteTable;
