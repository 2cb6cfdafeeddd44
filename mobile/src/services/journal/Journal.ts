/**
 * One device's journal. Writing touches only the disk, so it works anywhere. A sync sends the outbox in order, then
 * fetches what changed. Every change carries an id that the server applies once, so a sync can be cut at any point.
 */

import type { TJournalChanges, TJournalContent, TJournalEntry } from '@leeward/core/journal/schemas';
import { toIso } from '@leeward/core/time/units';
import { createStore } from 'zustand/vanilla';

import { withLock } from '@/native/locks';

import { Outbox } from './Outbox';
import { type IShelfState, Shelf } from './Shelf';
import type { IChange, TVersion } from './changes';
import { searchableText } from './search';
import type { TStorage } from './storage';

const FIRST_PAGE = 30;
const BACKGROUND_BATCH = 250;

/** The server's verdict on one change. Any other failure says nothing about it, and it is sent again. */
const REFUSED_STATUSES = [400, 404, 409, 413, 422];

export interface IJournalServer {
    save: (edit: TJournalContent & TVersion & { basedOn: string | undefined }) => Promise<TJournalEntry>;
    remove: (id: string, basedOn: string | undefined) => Promise<unknown>;
    changesAfter: (version: number) => Promise<TJournalChanges>;
}

interface IJournalParts {
    server: IJournalServer;
    /** For copies of what the server has. */
    cache: TStorage;
    /** For what exists nowhere else. */
    safe: TStorage;
    newId: () => string;
    now: () => number;
}

interface IJournalState extends IShelfState {
    isOpen: boolean;
    isDiskFull: boolean;
    changes: IChange[];
}

export class Journal {
    readonly state = createStore<IJournalState>(() => ({
        isOpen: false,
        isDiskFull: false,
        changes: [],
        entries: [],
        hasUnread: true,
        isKnown: false,
    }));

    private readonly shelf: Shelf;
    private readonly outbox: Outbox;
    private readonly opened: Promise<void>;
    private reading: Promise<void> | undefined;

    constructor(private readonly parts: IJournalParts) {
        this.shelf = new Shelf(parts.cache, this.state.setState);
        this.outbox = new Outbox(parts.safe, (changes) => this.state.setState({ changes }));
        this.opened = Promise.all([this.shelf.open(FIRST_PAGE), this.outbox.read()]).then(() =>
            this.state.setState({ isOpen: true }),
        );
    }

    /** Reads the older entries and indexes them for search, a batch at a time, so that the screen stays responsive. */
    readEverything(): Promise<void> {
        return (this.reading ??= this.opened.then(async () => {
            while (this.state.getState().hasUnread)
                (await this.shelf.readOlder(BACKGROUND_BATCH)).forEach(searchableText);
        }));
    }

    /** Writes a new entry, or a new text for `base`; null deletes it. Rejects if the disk could not keep the change. */
    write(content: TJournalContent | null, base?: TVersion, editId = this.parts.newId()): Promise<void> {
        const { newId, now } = this.parts;
        return this.outbox.add({
            id: base?.id ?? newId(),
            editId,
            basedOn: base?.editId,
            createdAt: base?.createdAt ?? toIso(now()),
            content,
        });
    }

    /** Rejects if the server could not be reached. */
    sync(): Promise<void> {
        return withLock('journal sync', async () => {
            await this.opened;
            await this.push();
            await this.pull();
        });
    }

    private async push(): Promise<void> {
        const changes = await this.outbox.read();
        for (const [key, queued] of changes) {
            if (queued.refusal) continue;

            // A change to a text that was refused takes its place.
            const refused = [...changes].find(([, { editId, refusal }]) => refusal && editId === queued.basedOn);
            const change = refused ? { ...queued, basedOn: refused[1].basedOn } : queued;
            if (refused) await this.outbox.replace(key, change).then(() => this.outbox.remove(refused[0]));

            const refusal = await this.send(change);
            changes.set(key, { ...change, refusal });
            await (refusal ? this.outbox.replace(key, { ...change, refusal }) : this.outbox.remove(key));
        }
    }

    /** Resolves to the server's sentence if it refused a text. */
    private async send({ content, id, editId, basedOn, createdAt }: IChange): Promise<string | undefined> {
        const { server } = this.parts;
        try {
            if (content) {
                await this.shelf.take({ entries: [await server.save({ ...content, id, editId, basedOn, createdAt })] });
            } else {
                await server.remove(id, basedOn);
                await this.shelf.take({ deletedPositions: this.shelf.positionsOf(basedOn) });
            }
            return undefined;
        } catch (error) {
            const { status, code, message } = error as { status: number; code: string; message: string };
            if (code === 'entry_deleted') return undefined;
            if (code === 'unexpected' || !REFUSED_STATUSES.includes(status)) throw error;
            return content ? message : undefined;
        }
    }

    private async pull(): Promise<void> {
        let changes: TJournalChanges;
        do {
            changes = await this.parts.server.changesAfter(this.shelf.version ?? 0);
            await this.shelf.take(changes);
        } while (changes.hasMore);
    }
}
