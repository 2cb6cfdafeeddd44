/** Carries small messages from a commit on any server to subscribers on every server, over LISTEN/NOTIFY. */

import { EventEmitter } from 'node:events';

import { sql } from 'drizzle-orm';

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
    interrupt: () => void;
}

/** Messages may have been missed, or the server is stopping: whoever relays them must have their peer reconnect. */
export const INTERRUPTIONS: IChannel<undefined> = { name: 'interruptions' };

const DATABASE_CHANNEL = 'leeward';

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
    const interrupt = (): boolean => emitter.emit(INTERRUPTIONS.name);
    await database.listen(DATABASE_CHANNEL, {
        onPayload: (envelope) => emitter.emit(...(JSON.parse(envelope) as [string, unknown])),
        onGap: interrupt,
    });
    return {
        subscribe({ name }, listener) {
            emitter.on(name, listener);
            return () => emitter.off(name, listener);
        },
        interrupt,
    };
}
