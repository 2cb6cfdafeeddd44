import type { TJournalChanges, TJournalEntry } from '@leeward/core/journal/schemas';

import { numberedKey, type TStorage } from './storage';

const ENTRY_PREFIX = 'journal/entry/';
const VERSION_KEY = 'journal/version';

export interface IShelfState {
    entries: TJournalEntry[];
    /** Older entries are still on disk only. */
    hasUnread: boolean;
    /** The server has answered at least once, so an empty shelf means an empty journal. */
    isKnown: boolean;
}

/** This phone's copy of the server's entries. Each is a stored value of its own, and they are read newest first. */
export class Shelf {
    /** Of the server's journal, when it was last asked. */
    version: number | undefined;

    private readonly entries = new Map<number, TJournalEntry>();
    private unreadKeys: string[] = [];
    private isDiskBehind = false;

    constructor(
        private readonly storage: TStorage,
        private readonly onChange: (state: IShelfState & { isDiskFull: boolean }) => void,
    ) {}

    async open(count: number): Promise<void> {
        this.version = await this.storage.get<number>(VERSION_KEY);
        this.unreadKeys = await this.storage.keys(ENTRY_PREFIX);
        await this.readOlder(count);
    }

    async readOlder(count: number): Promise<TJournalEntry[]> {
        const read = (await this.storage.getMany<TJournalEntry>(this.unreadKeys.splice(-count))).filter(
            (entry) => !!entry,
        );
        for (const entry of read) this.entries.set(entry.position, entry);
        this.publish();
        return read;
    }

    positionsOf(editId: string | undefined): number[] {
        return [...this.entries.values()].filter((entry) => entry.editId === editId).map(({ position }) => position);
    }

    /** A full disk stops nothing: the entries show from memory, and the next start fetches them again. */
    async take({
        entries = [],
        deletedPositions = [],
        version = this.version,
    }: Partial<TJournalChanges>): Promise<void> {
        if (entries.length + deletedPositions.length === 0 && version === this.version) return;
        const noteFailure = (): void => {
            this.isDiskBehind = true;
        };

        await Promise.all([
            this.storage.setMany(entries.map((entry) => [numberedKey(ENTRY_PREFIX, entry.position), entry])),
            ...deletedPositions.map((position) => this.storage.remove(numberedKey(ENTRY_PREFIX, position))),
        ]).catch(noteFailure);
        for (const entry of entries) this.entries.set(entry.position, entry);
        for (const position of deletedPositions) this.entries.delete(position);

        if (version !== this.version && !this.isDiskBehind)
            await this.storage.set(VERSION_KEY, version).catch(noteFailure);
        this.version = version;
        this.publish();
    }

    private publish(): void {
        this.onChange({
            entries: [...this.entries.values()],
            hasUnread: this.unreadKeys.length > 0,
            isKnown: this.version !== undefined,
            isDiskFull: this.isDiskBehind,
        });
    }
}
