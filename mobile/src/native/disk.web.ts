import { createStore, delMany, getMany, keys as allKeys, setMany } from 'idb-keyval';

// AsyncStorage would be localStorage here, which a long journal fills.
const store = createStore('leeward', 'values');

export function readMany(keys: string[]): Promise<(string | undefined)[]> {
    return getMany<string | undefined>(keys, store);
}

export function writeMany(pairs: [key: string, value: string][]): Promise<void> {
    return setMany(pairs, store);
}

export function removeMany(keys: string[]): Promise<void> {
    return delMany(keys, store);
}

export function listKeys(): Promise<readonly string[]> {
    return allKeys<string>(store);
}
