import { z } from 'zod';

import { id } from '../api/fields';

/** What changed. The app's query keys start with these, so an event names the queries to fetch again. */
export const LIVE_TOPICS = [
    'me',
    'clinic',
    'appointments',
    'calls',
    'slots',
    'availability',
    'billing',
    'journal',
    'assessments',
    'clients',
    'messages',
] as const;

export const liveEventSchema = z.object({
    topic: z.enum([...LIVE_TOPICS, 'news']),
    id: id.optional(),
    /** With `news`, which names no query: the notification to show. */
    kind: z.string().optional(),
});

export type TLiveEvent = z.infer<typeof liveEventSchema>;

/** A quiet stream carries a comment this often, so that silence means a dead connection. */
export const HEARTBEAT_MS = 20_000;

/**
 * A stream's first event has this name. Its data is for how many milliseconds nothing had changed when the stream
 * opened, so a read that was sent within that time is still right.
 */
export const QUIET_EVENT = 'quiet';
