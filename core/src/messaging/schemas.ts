import { z } from 'zod';

import { actionSchema, cardPhotoSchema, topic } from './actions';
import { MAX_MESSAGE_LENGTH } from './policy';
import { personSchema, ROLES } from '../accounts/schemas';
import { id, instant, prose } from '../api/fields';

export const THREAD_KINDS = ['provider', 'assistant'] as const;
export const AUTHORS = [...ROLES, 'assistant'] as const;

/** The `senderId` of the care assistant, which is no user. */
export const ASSISTANT_ID = '00000000-0000-4000-8000-000000000001';

export const messageSchema = z
    .object({
        id,
        threadId: id,
        /** Counts from 1 in each thread. */
        sequence: z.int(),
        senderId: id,
        author: z.enum(AUTHORS),
        /** On a provider's message. A thread outlasts a change of provider. */
        providerName: z.string().nullable(),
        kind: z.enum(['text', 'image']),
        text: z.string().nullable(),
        imageUrl: z.string().nullable(),
        /** Its wording raised a safety flag. */
        isFlagged: z.boolean(),
        actions: z.array(actionSchema),
        sentAt: instant,
        readAt: instant.nullable(),
    })
    .meta({ id: 'Message' });

export const threadSchema = z
    .object({
        id,
        clientId: id,
        kind: z.enum(THREAD_KINDS),
        client: personSchema,
        /** False for the provider's thread of a client who has none. It can still be read. */
        isOpen: z.boolean(),
        /** For the caller. */
        unreadCount: z.int(),
        lastMessage: messageSchema.nullable(),
    })
    .meta({ id: 'Thread' });

export const newMessageSchema = z
    .object({
        threadId: id,
        /** Sending the same id again, after any length of time, leaves one message. */
        id: id.optional(),
        text: prose(MAX_MESSAGE_LENGTH).min(1, 'required').optional(),
        uploadId: id.optional(),
        /** These two tell the assistant which of its buttons `text` came from. */
        topic: topic.optional(),
        cardPhoto: cardPhotoSchema.optional(),
    })
    .refine(({ text, uploadId }) => (text === undefined) !== (uploadId === undefined), {
        error: 'textOrPhoto',
        path: ['text'],
    });

/** The stretch of working hours that the provider is in, or else their next. */
export const nextHoursSchema = z.object({ hours: z.object({ startAt: instant, endAt: instant }).nullable() });

export type TThreadKind = (typeof THREAD_KINDS)[number];
export type TMessage = z.infer<typeof messageSchema>;
export type TThread = z.infer<typeof threadSchema>;
export type TNewMessage = z.infer<typeof newMessageSchema>;
export type TNextHours = z.infer<typeof nextHoursSchema>;
