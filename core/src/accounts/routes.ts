import { z } from 'zod';

import { displayName, notificationsSchema, userSchema } from './schemas';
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
        summary: 'Change the caller’s time zone, language or notifications, or a provider’s name',
        roles: ['client', 'provider'],
        audited: true,
        body: z.object({
            displayName: displayName.optional(),
            timeZone: timeZone.optional(),
            /** The user's choice. Null goes back to following the phone. */
            language: z.enum(LANGUAGES).nullish(),
            /** Counts only while no language is chosen. */
            phoneLanguage: z.enum(LANGUAGES).optional(),
            notifications: notificationsSchema.partial().optional(),
        }),
        reply: userSchema,
    },
} as const satisfies TRouteTable;
