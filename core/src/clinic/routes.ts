import { z } from 'zod';

import { type TRouteTable } from '../api/route';

export const clinicRoutes = {
    getClinic: {
        method: 'get',
        path: '/clinic',
        summary: 'Name the clinic and its calling number; both are null until it is set up',
        roles: 'anyone',
        audited: false,
        reply: z.object({ name: z.string().nullable(), phone: z.string().nullable() }),
    },
} as const satisfies TRouteTable;
