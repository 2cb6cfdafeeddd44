import type { TJournalContent, TMood } from '@leeward/core/journal/schemas';
import { createStore } from 'zustand/vanilla';

import type { TVersion } from './changes';
import { readAll, type TStorage } from './storage';

const PREFIX = 'journal/draft/';

export interface IDraft {
    /** The text that is being edited. A new entry has none. */
    base?: TVersion;
    content: Omit<TJournalContent, 'mood'> & { mood?: TMood };
}

export interface IDraftsState {
    /** Undefined until the disk has been read. */
    drafts?: IDraft[];
    isDiskFull: boolean;
}

/** What is being typed, kept as it is typed: one draft for each entry, and one for a new entry. */
export class Drafts {
    readonly state = createStore<IDraftsState>(() => ({ isDiskFull: false }));

    /** Keystrokes that arrive during a write replace each other here, so the disk is never more than one behind. */
    private readonly unwritten = new Map<string, IDraft | null>();
    private isWriting = false;

    constructor(private readonly storage: TStorage) {
        void readAll<IDraft>(storage, PREFIX).then((found) =>
            this.state.setState({ drafts: found.map(([, draft]) => draft) }),
        );
    }

    /** Null forgets the draft. */
    set(entryId: string | undefined, draft: IDraft | null): void {
        this.state.setState(({ drafts = [] }) => ({
            drafts: [...(draft ? [draft] : []), ...drafts.filter(({ base }) => base?.id !== entryId)],
        }));
        this.unwritten.set(PREFIX + (entryId ?? 'new'), draft);
        if (!this.isWriting) void this.writeAll();
    }

    private async writeAll(): Promise<void> {
        this.isWriting = true;
        for (const [key, draft] of this.unwritten) {
            this.unwritten.delete(key);
            const [{ status }] = await Promise.allSettled([
                draft ? this.storage.set(key, draft) : this.storage.remove(key),
            ]);
            this.state.setState({ isDiskFull: status === 'rejected' });
        }
        this.isWriting = false;
    }
}
