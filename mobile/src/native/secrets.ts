import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

/** Never in a backup, and never on another phone. */
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function readSecret(name: string): Promise<string | null> {
    return getItemAsync(name, OPTIONS);
}

export function writeSecret(name: string, value: string): Promise<void> {
    return setItemAsync(name, value, OPTIONS);
}

export function deleteSecret(name: string): Promise<void> {
    return deleteItemAsync(name, OPTIONS);
}
