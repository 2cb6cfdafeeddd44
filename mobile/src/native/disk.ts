import AsyncStorage from '@react-native-async-storage/async-storage';

export async function readMany(keys: string[]): Promise<(string | undefined)[]> {
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? undefined);
}

export async function writeMany(pairs: [key: string, value: string][]): Promise<void> {
    if (pairs.length > 0) await AsyncStorage.multiSet(pairs);
}

export async function removeMany(keys: string[]): Promise<void> {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export function listKeys(): Promise<readonly string[]> {
    return AsyncStorage.getAllKeys();
}
