import { z } from 'zod';

import { notificationsSchema, userSchema } from './schemas';
import { timeZone } from '../api/fields';
import { type TRouteTable } from '../api/route';
import { LANGUAGES } from '../text/languages';

export const accountRoutes = {
    getMe: {
        method: 'get',
        path: '/me',
        summary: 'Read the signed-in user',
        roles: ['client', 'provider'],
        audited: false,
        reply: userSchema,
    },
    updateMe: {
        method: 'patch',
        path: '/me',
        summary: 'Change the time zone, language or notifications of the signed-in user',
        roles: ['client', 'provider'],
        audited: true,
        body: z.object({
            timeZone: timeZone.optional(),
            language: z.enum(LANGUAGES).optional(),
            notifications: notificationsSchema.partial().optional(),
        }),
        reply: userSchema,
    },
} as const satisfies TRouteTable;
