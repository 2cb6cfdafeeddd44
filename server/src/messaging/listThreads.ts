import { type TRole } from '@leeward/core/accounts/schemas';
import { type IPage } from '@leeward/core/api/lists';
import { type TThread } from '@leeward/core/messaging/schemas';
import { and, desc, eq, getTableColumns, isNull, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

import { personOf, storedName, type TStoredName } from '@/accounts/names';
import { clientProfiles, users } from '@/accounts/tables';
import { type TDb } from '@/platform/database/database';
import { cursorNumber, readCursor, toPage } from '@/platform/database/pages';
import { prepared } from '@/platform/database/queries';
import { type TCall } from '@/platform/http/call';

import { isOpen, type IThreadRecord } from './access';
import { presentMessage, threadCipher } from './content';
import { messages, threads, type TMessageRow } from './tables';

interface IListedThread extends IThreadRecord {
    /** 2 with unread messages, 1 with only read ones, 0 with none. */
    rank: number;
    client: TStoredName;
    last: TMessageRow | null;
}

const THREADS_OF: Record<TRole, SQL | undefined> = {
    client: eq(threads.clientId, sql.placeholder('userId')),
    provider: and(eq(clientProfiles.assignedProviderId, sql.placeholder('userId')), eq(threads.kind, 'provider')),
};

const ABOVE_EVERY_RANK = 3;
const cursorKey = z.tuple([cursorNumber.pipe(z.number().lt(ABOVE_EVERY_RANK)), cursorNumber]);

/** Reads one message for each thread, however many it holds. */
function listerFor(role: TRole): (db: TDb, values: Record<string, unknown>) => Promise<IListedThread[]> {
    const rank = sql<number>`(${threads[`${role}Unread`]} > 0)::int + (${threads.lastSequence} > 0)::int`;
    const isAfterCursor = sql`(${rank}, ${threads.activity}) < (${sql.placeholder('rank')}, ${sql.placeholder('activity')})`;
    const query = prepared(`threads_of_${role}`, (db) =>
        db
            .select({
                ...getTableColumns(threads),
                rank,
                providerId: clientProfiles.assignedProviderId,
                client: storedName(users),
                last: messages,
            })
            .from(threads)
            .innerJoin(users, eq(users.id, threads.clientId))
            .innerJoin(clientProfiles, eq(clientProfiles.userId, threads.clientId))
            .leftJoin(messages, and(eq(messages.threadId, threads.id), eq(messages.sequence, threads.lastSequence)))
            .where(and(THREADS_OF[role], isNull(users.deletedAt), isAfterCursor))
            .orderBy(desc(rank), desc(threads.activity))
            .limit(sql.placeholder('limit')),
    );
    return (db, values) => query(db).execute(values);
}

const LISTERS = { client: listerFor('client'), provider: listerFor('provider') };

export async function listThreads(call: TCall<'listThreads'>): Promise<IPage<TThread>> {
    const { id: userId, role } = call.caller;
    const { cursor, limit } = call.query;
    const [rank, activity] = cursor === undefined ? [ABOVE_EVERY_RANK, 0] : readCursor(cursor, cursorKey);
    const rows = await LISTERS[role](call.db, { userId, rank, activity, limit: limit + 1 });
    const { items, nextCursor } = toPage(rows, limit, (row) => [row.rank, row.activity]);

    for (const { clientId } of items) call.audit.clientIds.add(clientId);

    const present = async (thread: IListedThread): Promise<TThread> => {
        const { id, clientId, kind, last } = thread;
        return {
            id,
            clientId,
            kind,
            client: personOf(call, thread.client),
            isOpen: isOpen(thread),
            unreadCount: thread[`${role}Unread`],
            lastMessage: last && presentMessage(last, await threadCipher(call, thread)),
        };
    };
    return { items: await Promise.all(items.map(present)), nextCursor };
}
