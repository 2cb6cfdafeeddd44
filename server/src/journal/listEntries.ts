import { type IPage } from '@leeward/core/api/lists';
import { type TJournalChanges, type TJournalEntry } from '@leeward/core/journal/schemas';
import { and, desc, eq, gt, isNotNull, sql } from 'drizzle-orm';

import { sequenceBefore, toPage } from '@/platform/database/pages';
import { prepared } from '@/platform/database/queries';
import { type TCall } from '@/platform/http/call';

import { journalCipher, openEntries } from './entries';
import { journalEntries, journals } from './tables';

/** Small enough for a slow connection to bring within the app's time-out. */
const CHANGES_PER_CALL = 100;

const ofClient = eq(journalEntries.clientId, sql.placeholder('clientId'));

const newestFirst = prepared('journal_page', (db) =>
    db
        .select()
        .from(journalEntries)
        .where(
            and(
                ofClient,
                isNotNull(journalEntries.sealed),
                sql`${journalEntries.position} < ${sql.placeholder('before')}::bigint`,
            ),
        )
        .orderBy(desc(journalEntries.position))
        .limit(sql.placeholder('limit')),
);

const changedAfter = prepared('journal_changes', (db) =>
    db
        .select()
        .from(journalEntries)
        .where(and(ofClient, gt(journalEntries.version, sql.placeholder('after'))))
        .orderBy(journalEntries.version)
        .limit(CHANGES_PER_CALL),
);

const journalOf = prepared('journal', (db) =>
    db
        .select()
        .from(journals)
        .where(eq(journals.clientId, sql.placeholder('clientId'))),
);

export async function listJournal(call: TCall<'listJournal'>): Promise<IPage<TJournalEntry>> {
    const clientId = call.caller.id;
    const { cursor, limit } = call.query;
    const cipher = await journalCipher(call, clientId);
    const rows = await newestFirst(call.db).execute({ clientId, before: sequenceBefore(cursor), limit: limit + 1 });
    const { items, nextCursor } = toPage(rows, limit, ({ position }) => [position]);
    return { items: openEntries(items, cipher), nextCursor };
}

export async function listJournalChanges(call: TCall<'listJournalChanges'>): Promise<TJournalChanges> {
    const clientId = call.caller.id;
    const cipher = await journalCipher(call, clientId);
    const [journal] = await journalOf(call.db).execute({ clientId });
    // After a restore from a backup, a phone can be ahead of the server. It then starts again from the beginning.
    const after = call.query.after > (journal?.version ?? 0) ? 0 : call.query.after;

    const rows = await changedAfter(call.db).execute({ clientId, after });
    return {
        entries: openEntries(rows, cipher),
        deletedPositions: rows.filter(({ sealed }) => !sealed).map(({ position }) => position),
        version: rows.at(-1)?.version ?? after,
        hasMore: rows.length === CHANGES_PER_CALL,
    };
}
