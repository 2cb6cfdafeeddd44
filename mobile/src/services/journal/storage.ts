import type { Vault } from '@/services/storage/vault';

export type TStorage = Pick<Vault, 'get' | 'getMany' | 'set' | 'setMany' | 'remove' | 'keys'>;

/** Padded, so that a vault's sorted keys are in the order of their numbers. */
export function numberedKey(prefix: string, number: number): string {
    return prefix + String(number).padStart(10, '0');
}

/** The readable values under a prefix, in the order of their keys. */
export async function readAll<TValue>(storage: TStorage, prefix: string): Promise<[key: string, value: TValue][]> {
    const keys = await storage.keys(prefix);
    const values = await storage.getMany<TValue>(keys);
    return keys.flatMap((key, index) => (values[index] === undefined ? [] : [[key, values[index]]]));
}
