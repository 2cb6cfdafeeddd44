import { cipherFor, generateKey, type ICipher } from '@/native/cipher';
import { listKeys, readMany, removeMany, writeMany } from '@/native/disk';
import { withLock } from '@/native/locks';
import { deleteSecret, readSecret, writeSecret } from '@/native/secrets';

/**
 * JSON values on disk, encrypted under a key of the vault's own that stays in the keychain.
 * Calls take effect in the order made. Keys are not encrypted, so they hold ids and never words.
 */
export class Vault {
    private cipher: ICipher | undefined;
    private isDestroyed = false;

    constructor(private readonly name: string) {}

    async get<TValue>(key: string): Promise<TValue | undefined> {
        const [value] = await this.getMany<TValue>([key]);
        return value;
    }

    /** A value that was damaged, or whose key is gone, reads as missing. */
    getMany<TValue>(keys: readonly string[]): Promise<(TValue | undefined)[]> {
        const places = keys.map((key) => this.placeOf(key));
        return this.inTurn(async () => {
            if (this.isDestroyed) return places.map(() => undefined);
            const [cipher, values] = await Promise.all([this.unlock(), readMany(places)]);
            return Promise.all(
                places.map(async (place, index) => {
                    const sealed = values[index];
                    const text = sealed && (await cipher.open(sealed, place).catch(() => undefined));
                    return text ? (JSON.parse(text) as TValue) : undefined;
                }),
            );
        });
    }

    /** Rejects when the value could not be kept, as on a full disk. */
    set(key: string, value: unknown): Promise<void> {
        return this.setMany([[key, value]]);
    }

    /** In one write to the disk. */
    setMany(pairs: readonly [key: string, value: unknown][]): Promise<void> {
        const texts = pairs.map(([key, value]) => ({ place: this.placeOf(key), text: JSON.stringify(value) }));
        return this.inTurn(async () => {
            if (this.isDestroyed) throw new Error('This storage was wiped.');
            const cipher = await this.unlock();
            await writeMany(
                await Promise.all(
                    texts.map(async ({ place, text }): Promise<[string, string]> => [
                        place,
                        await cipher.seal(text, place),
                    ]),
                ),
            );
        });
    }

    remove(key: string): Promise<void> {
        return this.inTurn(() => removeMany([this.placeOf(key)]));
    }

    async keys(prefix = ''): Promise<string[]> {
        const places = await this.inTurn(() => this.placesUnder(prefix));
        return places.map((place) => place.slice(this.placeOf('').length)).sort();
    }

    /** The key goes first, so that an interrupted wipe leaves nothing readable. */
    destroy(): Promise<void> {
        return this.inTurn(async () => {
            this.isDestroyed = true;
            this.cipher = undefined;
            await deleteSecret(this.secretName);
            await removeMany(await this.placesUnder(''));
        });
    }

    private get secretName(): string {
        return `vault.${this.name}`;
    }

    private placeOf(key: string): string {
        return `${this.name}/${key}`;
    }

    private async placesUnder(prefix: string): Promise<string[]> {
        return (await listKeys()).filter((place) => place.startsWith(this.placeOf(prefix)));
    }

    private inTurn<TResult>(task: () => Promise<TResult>): Promise<TResult> {
        return withLock(this.secretName, task);
    }

    private async unlock(): Promise<ICipher> {
        this.cipher ??= await cipherFor((await readSecret(this.secretName)) ?? (await this.createKey()));
        return this.cipher;
    }

    private async createKey(): Promise<string> {
        const key = await generateKey();
        await writeSecret(this.secretName, key);
        return key;
    }
}
