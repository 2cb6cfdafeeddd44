import type { TJournalContent, TJournalEntry } from '@leeward/core/journal/schemas';

/** One text of one entry. An edit or a delete names the version that the user was looking at. */
export type TVersion = Pick<TJournalEntry, 'id' | 'editId' | 'createdAt'>;

/** What this phone did, and the server does not have yet. */
export interface IChange extends TVersion {
    basedOn: string | undefined;
    /** Null deletes. */
    content: TJournalContent | null;
    /** The server's sentence, if it said no. The change then waits for the user, and the rest go on. */
    refusal?: string;
}

export interface IShownEntry extends TJournalContent, TVersion {
    isConflict?: boolean;
    isPending?: boolean;
    refusal?: string;
}

/** The journal as the user left it: the server's entries, with this phone's changes laid over them. Newest first. */
export function withChanges(entries: readonly TJournalEntry[], changes: readonly IChange[]): IShownEntry[] {
    const oldestFirst = [...entries].sort((a, b) => a.position - b.position);
    const byEdit = new Map<string | undefined, IShownEntry>(oldestFirst.map((entry) => [entry.editId, entry]));

    for (const { basedOn, content, ...change } of changes) {
        const replaced = byEdit.get(change.editId) ?? byEdit.get(basedOn);
        byEdit.delete(basedOn);
        // If another device has moved the entry on, this text stands beside it, under an id of its own.
        const id = replaced?.id ?? (basedOn ? change.editId : change.id);
        if (content) byEdit.set(change.editId, { ...change, ...content, id, isPending: true });
    }
    // Instants in ISO form sort as text.
    return [...byEdit.values()]
        .reverse()
        .sort((a, b) => Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt));
}
