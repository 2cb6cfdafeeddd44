/** What the room page and the server say to each other over the WebSocket. */

import { z } from 'zod';

import { type TClosure } from './policy';
import { id } from '../api/fields';

const signalSchema = z.object({
    type: z.literal('signal'),
    /** The page that it is meant for. A later page of the same person must not act on it. */
    to: id,
    description: z.object({ type: z.enum(['offer', 'pranswer', 'answer', 'rollback']), sdp: z.string() }).optional(),
    candidate: z.object({ candidate: z.string(), sdpMid: z.string().nullable() }).optional(),
});

export const pageMessageSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('hello'), channel: z.string(), token: z.string(), pageId: id }),
    signalSchema,
    z.object({ type: z.literal('beat') }),
    z.object({ type: z.literal('leave') }),
]);

export type TSignal = z.infer<typeof signalSchema>;
export type TPageMessage = z.infer<typeof pageMessageSchema>;

export interface IIceAccess {
    iceServers: { urls: string; username?: string; credential?: string }[];
    iceTransportPolicy: 'all' | 'relay';
}

export interface IRoomView {
    type: 'room';
    /** Which side gives way when both make an offer at once. */
    isPolite: boolean;
    ice: IIceAccess;
    /** `lineId` is null while their line is down, and new each time that it comes back. */
    other: { pageId: string; lineId: string | null } | null;
}

export type TServerMessage = IRoomView | TSignal | { type: 'beat' } | { type: 'closed'; closure: TClosure };
