import { createStore, delMany, getMany, keys as allKeys, set } from 'idb-keyval';

// AsyncStorage would be localStorage here, which a long journal fills.
const store = createStore('leeward', 'values');

export function readMany(keys: string[]): Promise<(string | undefined)[]> {
    return getMany<string | undefined>(keys, store);
}

export function write(key: string, value: string): Promise<void> {
    return set(key, value, store);
}

export function removeMany(keys: string[]): Promise<void> {
    return delMany(keys, store);
}

export function listKeys(): Promise<readonly string[]> {
    return allKeys<string>(store);
}
