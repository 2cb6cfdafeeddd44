import { type TJournalEntry } from '@leeward/core/journal/schemas';
import { eq } from 'drizzle-orm';

import { preparedWrite } from '@/platform/database/queries';
import { type TCall } from '@/platform/http/call';
import { Refusal } from '@/platform/refusal';
import { type ITransaction } from '@/platform/transaction';

import { beginChange, findByEdit, findTarget, journalCipher, openEntries } from './entries';
import { journalEdits, journalEntries, type TEntryRow } from './tables';

type TEdit = TCall<'saveJournalEntry'>['body'];

const insertEntry = preparedWrite('insert_journal_entry', (db, entry: TEntryRow) =>
    db.insert(journalEntries).values(entry),
);

const updateEntry = preparedWrite(
    'update_journal_entry',
    (db, { id, ...changes }: Partial<TEntryRow> & { id: string }) =>
        db.update(journalEntries).set(changes).where(eq(journalEntries.id, id)),
);

const insertEdit = preparedWrite('insert_journal_edit', (db, edit: typeof journalEdits.$inferInsert) =>
    db.insert(journalEdits).values(edit),
);

/**
 * An edit replaces only the text that its writer had seen. If the entry was changed or deleted meanwhile, the edit
 * becomes an entry of its own, so that neither text is lost. A caller that names no edit simply replaces the entry.
 */
export async function applyEdit(tx: ITransaction, clientId: string, edit: TEdit, operationId: string): Promise<void> {
    const { id = operationId, editId = operationId, basedOn, createdAt, ...content } = edit;
    const version = await beginChange(tx, clientId);
    if (await findByEdit(tx, clientId, editId)) return;

    const target = await findTarget(tx, clientId, id, basedOn);
    if (target?.sealed === null && !basedOn) throw new Refusal('entry_deleted');
    const isOutdated = target !== undefined && (target.sealed === null || target.editId !== basedOn);
    const isConflict = isOutdated && (edit.editId ?? basedOn) !== undefined;

    const now = tx.clock.now();
    const entryId = isConflict ? operationId : (target?.id ?? id);
    const sealed = (await journalCipher(tx, clientId)).sealJson(content, entryId);
    const written = { sealed, editId, version, isConflict, updatedAt: now };

    if (entryId === target?.id) {
        await updateEntry(tx.db, { ...written, id: entryId });
    } else {
        // An entry written offline keeps the time at which it was written.
        const writtenAt = createdAt ? Math.min(Date.parse(createdAt), now) : now;
        await insertEntry(tx.db, { ...written, id: entryId, clientId, position: version, createdAt: writtenAt });
    }
    await insertEdit(tx.db, { clientId, id: editId, entryId });
}

export async function saveJournalEntry(call: TCall<'saveJournalEntry'>): Promise<TJournalEntry> {
    const clientId = call.caller.id;
    const operationId = await call.once((tx, id) => applyEdit(tx, clientId, call.body, id));

    const row = await findByEdit(call, clientId, call.body.editId ?? operationId);
    const [entry] = openEntries(row ? [row] : [], await journalCipher(call, clientId));
    if (!entry) throw new Refusal('entry_deleted');
    return entry;
}
