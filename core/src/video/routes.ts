import { z } from 'zod';

import { ROLES } from '../accounts/schemas';
import { idParams } from '../api/fields';
import { type TRouteTable } from '../api/route';

const aboutAppointment = { roles: ROLES, audited: true, params: idParams } as const;

export const videoRoutes = {
    joinSession: {
        ...aboutAppointment,
        method: 'post',
        path: '/appointments/:id/join',
        summary: 'Record a join, and get the caller’s token for the appointment’s video room',
        reply: z.object({ roomUrl: z.url(), token: z.string() }),
    },
    getCall: {
        ...aboutAppointment,
        method: 'get',
        path: '/appointments/:id/call',
        summary: 'See whether the other person is in the video room',
        reply: z.object({
            isOtherPresent: z.boolean(),
            /** Both have joined and not both have left, so either can come back, however late it is. */
            isInProgress: z.boolean(),
        }),
    },
} as const satisfies TRouteTable;
