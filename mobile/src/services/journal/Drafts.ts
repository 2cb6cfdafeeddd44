import type { TJournalContent, TMood } from '@leeward/core/journal/schemas';
import { createStore } from 'zustand/vanilla';

import type { TVersion } from './changes';
import { readAll, type TStorage } from './storage';

const PREFIX = 'journal/draft/';

export interface IDraft {
    /** The text that is being edited. A new entry has none. */
    base?: TVersion;
    /** New with every keystroke. A draft that outlives its own save, and is saved again, is then applied once. */
    editId: string;
    content: Omit<TJournalContent, 'mood'> & { mood?: TMood };
}

interface IDraftsState {
    /** Undefined until the disk has been read. */
    drafts?: IDraft[];
    isDiskFull: boolean;
}

/** What is being typed, kept as it is typed: one draft for each entry, and one for a new entry. */
export class Drafts {
    readonly state = createStore<IDraftsState>(() => ({ isDiskFull: false }));

    /** Keystrokes that arrive during a write replace each other here, so the disk is never more than one behind. */
    private readonly unwritten = new Map<string, IDraft | null>();
    private writing: Promise<void> | undefined;

    constructor(private readonly storage: TStorage) {
        void readAll<IDraft>(storage, PREFIX).then((found) =>
            this.state.setState({ drafts: found.map(([, draft]) => draft) }),
        );
    }

    of(entryId: string | undefined): IDraft | undefined {
        return this.state.getState().drafts?.find(({ base }) => base?.id === entryId);
    }

    /** Null forgets the draft. Resolves once the disk has been tried. */
    set(entryId: string | undefined, draft: IDraft | null): Promise<void> {
        this.state.setState(({ drafts = [] }) => ({
            drafts: [...(draft ? [draft] : []), ...drafts.filter(({ base }) => base?.id !== entryId)],
        }));
        this.unwritten.set(PREFIX + (entryId ?? 'new'), draft);
        return (this.writing ??= this.writeAll());
    }

    private async writeAll(): Promise<void> {
        for (const [key, draft] of this.unwritten) {
            this.unwritten.delete(key);
            const [{ status }] = await Promise.allSettled([
                draft ? this.storage.set(key, draft) : this.storage.remove(key),
            ]);
            this.state.setState({ isDiskFull: status === 'rejected' });
        }
        this.writing = undefined;
    }
}
