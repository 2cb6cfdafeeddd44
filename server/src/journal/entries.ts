import { type TJournalContent, type TJournalEntry } from '@leeward/core/journal/schemas';
import { toIso } from '@leeward/core/time/units';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import { type IContext } from '@/platform/context';
import { only, prepared } from '@/platform/database/queries';
import { type ICipher } from '@/platform/keys/cipher';
import { clientCipher } from '@/platform/keys/clientKeys';
import { toUser } from '@/platform/live/channels';
import { Refusal } from '@/platform/refusal';
import { type ITransaction } from '@/platform/transaction';

import { journalEdits, journalEntries, journals, type TEntryRow } from './tables';

const raiseVersion = prepared('raise_journal_version', (db) =>
    db
        .insert(journals)
        .values({ clientId: sql.placeholder('clientId'), version: 1 })
        .onConflictDoUpdate({ target: journals.clientId, set: { version: sql`${journals.version} + 1` } })
        .returning(),
);

const entryOfEdit = prepared('journal_entry_of_edit', (db) =>
    db
        .select(getTableColumns(journalEntries))
        .from(journalEdits)
        .innerJoin(journalEntries, eq(journalEntries.id, journalEdits.entryId))
        .where(
            and(eq(journalEdits.clientId, sql.placeholder('clientId')), eq(journalEdits.id, sql.placeholder('editId'))),
        ),
);

const entryById = prepared('journal_entry', (db) =>
    db
        .select()
        .from(journalEntries)
        .where(eq(journalEntries.id, sql.placeholder('id'))),
);

/** Locks a client's journal for one change, and returns that change's version. */
export async function beginChange(tx: ITransaction, clientId: string): Promise<number> {
    tx.publish(toUser(clientId), { topic: 'journal' });
    return only(await raiseVersion(tx.db).execute({ clientId })).version;
}

export async function findByEdit({ db }: IContext, clientId: string, editId: string): Promise<TEntryRow | undefined> {
    return (await entryOfEdit(db).execute({ clientId, editId }))[0];
}

/** The entry that a change is about. If the edit that it builds on was kept as a copy, that is the copy. */
export async function findTarget(
    context: IContext,
    clientId: string,
    id: string,
    basedOn: string | undefined,
): Promise<TEntryRow | undefined> {
    const edited = basedOn && (await findByEdit(context, clientId, basedOn));
    if (edited) return edited;
    const [entry] = await entryById(context.db).execute({ id });
    if (entry && entry.clientId !== clientId) throw new Refusal('not_found');
    return entry;
}

export function journalCipher(context: IContext, clientId: string): Promise<ICipher> {
    return clientCipher(context, clientId, 'personal');
}

/** Leaves out those that were deleted. */
export function openEntries(rows: TEntryRow[], cipher: ICipher): TJournalEntry[] {
    return rows.flatMap(({ id, clientId, sealed, position, editId, isConflict, createdAt, updatedAt }) => {
        if (!sealed) return [];
        const content = cipher.openJson(sealed, id) as TJournalContent;
        return {
            id,
            clientId,
            ...content,
            position,
            editId,
            isConflict,
            createdAt: toIso(createdAt),
            updatedAt: toIso(updatedAt),
        };
    });
}
