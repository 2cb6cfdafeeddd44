import { withLock } from '@/native/locks';

import type { IChange } from './changes';
import { numberedKey, readAll, type TStorage } from './storage';

const PREFIX = 'journal/outbox/';

/** Changes on their way to the server, in order, each in a stored value of its own. Browser tabs share it. */
export class Outbox {
    private changes = new Map<string, IChange>();

    constructor(
        private readonly storage: TStorage,
        private readonly onChange: (changes: IChange[]) => void,
    ) {}

    async read(): Promise<Map<string, IChange>> {
        await this.inTurn(async () => {
            this.changes = new Map(await readAll<IChange>(this.storage, PREFIX));
        });
        return new Map(this.changes);
    }

    /** Rejects if the change could not be stored. */
    add(change: IChange): Promise<void> {
        return this.inTurn(async () => {
            const last = (await this.storage.keys(PREFIX)).at(-1)?.slice(PREFIX.length) ?? 0;
            await this.write(numberedKey(PREFIX, Number(last) + 1), change);
        });
    }

    replace(key: string, change: IChange): Promise<void> {
        return this.inTurn(() => this.write(key, change));
    }

    remove(key: string): Promise<void> {
        return this.inTurn(async () => {
            await this.storage.remove(key);
            this.changes.delete(key);
        });
    }

    private async write(key: string, change: IChange): Promise<void> {
        await this.storage.set(key, change);
        this.changes.set(key, change);
    }

    private inTurn(task: () => Promise<void>): Promise<void> {
        return withLock('journal outbox', async () => {
            await task();
            this.onChange([...this.changes.values()]);
        });
    }
}
