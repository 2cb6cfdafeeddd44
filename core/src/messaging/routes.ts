import { z } from 'zod';

import { messageSchema, newMessageSchema, nextHoursSchema, threadSchema } from './schemas';
import { id, idParams } from '../api/fields';
import { pageOf, pageQuery } from '../api/lists';
import { type TRouteTable } from '../api/route';

const PARTICIPANTS = { roles: ['client', 'provider'], audited: true } as const;

export const messagingRoutes = {
    listThreads: {
        ...PARTICIPANTS,
        method: 'get',
        path: '/threads',
        summary: 'List a client’s two threads, or a provider’s inbox: unread first, then by the latest message',
        query: pageQuery,
        reply: pageOf(threadSchema),
    },
    listMessages: {
        ...PARTICIPANTS,
        method: 'get',
        path: '/messages',
        summary: 'List a thread’s messages, newest first',
        query: pageQuery.extend({ threadId: id }),
        reply: pageOf(messageSchema),
    },
    sendMessage: {
        ...PARTICIPANTS,
        method: 'post',
        path: '/messages',
        summary: 'Send text, or a photo to the care assistant, whose answer is in the thread when this returns',
        idempotent: true,
        body: newMessageSchema,
        status: 201,
        reply: messageSchema,
    },
    markThreadRead: {
        ...PARTICIPANTS,
        method: 'put',
        path: '/threads/:id/read',
        summary: 'Mark the other person’s messages as read, up to a sequence',
        params: idParams,
        body: z.object({ sequence: z.int32().min(0) }),
        status: 204,
    },
    getNextHours: {
        method: 'get',
        path: '/me/provider/next-hours',
        summary: 'Say when the client’s provider is next at work',
        roles: ['client'],
        audited: false,
        reply: nextHoursSchema,
    },
} as const satisfies TRouteTable;
