/** Carries small messages from a commit on any server to subscribers on every server, over LISTEN/NOTIFY. */

import { EventEmitter } from 'node:events';

import { SECOND } from '@leeward/core/time/units';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { type IDatabase, type TDb } from '@/platform/database/database';
import { prepared } from '@/platform/database/queries';

export interface IChannel<TMessage> {
    name: string;
    /** Never set: it only ties the message's type to the channel. As JSON, a message is under 8,000 bytes. */
    message?: TMessage;
}

type TUnsubscribe = () => void;

export interface IBus {
    subscribe: <TMessage>(channel: IChannel<TMessage>, listener: (message: TMessage) => void) => TUnsubscribe;
    /** For how many milliseconds, at least, none of these channels has carried a message. */
    quietFor: (channels: IChannel<unknown>[]) => number;
    interrupt: () => void;
}

/** Messages may have been missed, or the server is stopping: whoever relays them must have their peer reconnect. */
export const INTERRUPTIONS: IChannel<undefined> = { name: 'interruptions' };

const DATABASE_CHANNEL = 'leeward';
const LONGEST_KNOWN_QUIET = 10 * SECOND;

const notify = prepared('notify', (db) =>
    db
        .select({ sent: sql`pg_notify(${DATABASE_CHANNEL}, envelope)` })
        .from(sql`unnest(${sql.placeholder('envelopes')}::text[]) as envelope`),
);

export async function broadcast(db: TDb, envelopes: string[]): Promise<void> {
    await notify(db).execute({ envelopes });
}

export async function openBus(database: IDatabase): Promise<IBus> {
    const emitter = new EventEmitter().setMaxListeners(0);
    const heardAt = new LRUCache<string, number>({ ttl: LONGEST_KNOWN_QUIET, ttlAutopurge: true });
    const deliver = (name: string, message?: unknown): void => {
        heardAt.set(name, performance.now());
        emitter.emit(name, message);
    };
    const interrupt = (): void => deliver(INTERRUPTIONS.name);
    await database.listen(DATABASE_CHANNEL, {
        onPayload: (envelope) => deliver(...(JSON.parse(envelope) as [string, unknown])),
        onGap: interrupt,
    });
    // Whatever was sent before now was missed.
    interrupt();
    return {
        subscribe({ name }, listener) {
            emitter.on(name, listener);
            return () => emitter.off(name, listener);
        },
        quietFor(channels) {
            const moments = [INTERRUPTIONS, ...channels].flatMap(({ name }) => heardAt.get(name) ?? []);
            return Math.min(LONGEST_KNOWN_QUIET, Math.floor(performance.now() - Math.max(...moments)));
        },
        interrupt,
    };
}
