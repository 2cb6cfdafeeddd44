import { z } from 'zod';

import { addressSchema, codeSchema, tokensSchema } from './schemas';
import { userSchema } from '../accounts/schemas';
import { timeZone } from '../api/fields';
import { type TRouteTable } from '../api/route';

export const authRoutes = {
    requestCode: {
        method: 'post',
        path: '/auth/code',
        summary: 'Send a one-time code; known and unknown addresses get the same reply',
        roles: 'anyone',
        audited: false,
        body: addressSchema,
        status: 202,
    },
    verifyCode: {
        method: 'post',
        path: '/auth/verify',
        summary: 'Sign in with a code; a new address becomes a client in `timeZone`',
        roles: 'anyone',
        audited: true,
        body: addressSchema.extend({ code: codeSchema, timeZone: timeZone.optional() }),
        reply: tokensSchema.extend({ user: userSchema }),
    },
    refreshTokens: {
        method: 'post',
        path: '/auth/refresh',
        summary: 'Trade a refresh token for a new pair',
        roles: 'anyone',
        audited: false,
        body: z.object({ refreshToken: z.string().max(200) }),
        reply: tokensSchema,
    },
    logOut: {
        method: 'post',
        path: '/auth/logout',
        summary: 'End this sign-in at once',
        roles: ['client', 'provider'],
        audited: true,
        status: 204,
    },
} as const satisfies TRouteTable;
