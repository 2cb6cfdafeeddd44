import { z } from 'zod';

import { ADDRESS_KINDS, addressSchema, codeEntrySchema, deviceNameSchema, deviceSchema, tokensSchema } from './schemas';
import { userSchema } from '../accounts/schemas';
import { idParams, timeZone } from '../api/fields';
import { pageOf } from '../api/lists';
import { type TRouteTable } from '../api/route';

export const authRoutes = {
    getSignInMethods: {
        method: 'get',
        path: '/auth/methods',
        summary: 'Say where this server can send a code',
        roles: 'anyone',
        audited: false,
        reply: z.object({ email: z.boolean(), phone: z.boolean() }),
    },
    requestCode: {
        method: 'post',
        path: '/auth/code',
        summary: 'Send a one-time code; known and unknown addresses get the same reply',
        roles: 'anyone',
        audited: false,
        limit: 'codes',
        body: addressSchema,
        status: 202,
    },
    verifyCode: {
        method: 'post',
        path: '/auth/verify',
        summary: 'Sign in with a code; a new address becomes a client in `timeZone`',
        roles: 'anyone',
        audited: true,
        limit: 'guesses',
        body: codeEntrySchema.safeExtend({
            timeZone: timeZone.optional(),
            deviceName: deviceNameSchema.optional(),
        }),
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
        limit: 'none',
        status: 204,
    },
    listDevices: {
        method: 'get',
        path: '/devices',
        summary: 'List where the caller is signed in, this device first',
        roles: ['client', 'provider'],
        audited: false,
        reply: pageOf(deviceSchema),
    },
    signOutDevice: {
        method: 'delete',
        path: '/devices/:id',
        summary: 'End one of the caller’s sign-ins at once',
        roles: ['client', 'provider'],
        audited: true,
        // Or whoever holds a lost phone could keep its owner from signing it out.
        limit: 'none',
        params: idParams,
        status: 204,
    },
    requestAddressCode: {
        method: 'post',
        path: '/me/addresses/code',
        summary: 'Send a code that confirms a new sign-in address, for this account alone',
        roles: ['client', 'provider'],
        audited: false,
        limit: 'codes',
        body: addressSchema,
        status: 202,
    },
    changeAddress: {
        method: 'put',
        path: '/me/addresses',
        summary: 'Add or replace the sign-in e-mail or phone, with the code that was sent to it',
        roles: ['client', 'provider'],
        audited: true,
        limit: 'guesses',
        body: codeEntrySchema,
        reply: userSchema,
    },
    removeAddress: {
        method: 'delete',
        path: '/me/addresses/:kind',
        summary: 'Stop signing in with the e-mail or the phone, if the other works',
        roles: ['client', 'provider'],
        audited: true,
        params: z.object({ kind: z.enum(ADDRESS_KINDS) }),
        reply: userSchema,
    },
} as const satisfies TRouteTable;
