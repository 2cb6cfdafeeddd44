import { eq } from 'drizzle-orm';

import { type TCall } from '@/platform/http/call';
import { Refusal } from '@/platform/refusal';

import { beginChange, findTarget } from './entries';
import { journalEntries } from './tables';

/** A delete removes only the text that the deleter had seen. What another device wrote since stays, and is marked. */
export function deleteJournalEntry({ caller, params, query, transaction }: TCall<'deleteJournalEntry'>): Promise<void> {
    return transaction(async (tx) => {
        const version = await beginChange(tx, caller.id);
        const target = await findTarget(tx, caller.id, params.id, query.basedOn);
        if (!target) throw new Refusal('not_found');

        const { basedOn = target.editId } = query;
        const outcome = basedOn === target.editId ? { sealed: null } : { isConflict: true };
        await tx.db
            .update(journalEntries)
            .set({ ...outcome, version })
            .where(eq(journalEntries.id, target.id));
    });
}
