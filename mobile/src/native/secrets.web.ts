import { createStore, del, get, set } from 'idb-keyval';

/** A browser has no keychain. The nearest thing is a key that scripts can use but never read. */
interface ISealedSecret {
    key: CryptoKey;
    iv: Uint8Array<ArrayBuffer>;
    sealed: ArrayBuffer;
}

const store = createStore('leeward-secrets', 'secrets');

export async function readSecret(name: string): Promise<string | null> {
    const secret = await get<ISealedSecret>(name, store);
    if (!secret) return null;
    const { key, iv, sealed } = secret;
    return new TextDecoder().decode(await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, sealed));
}

export async function writeSecret(name: string, value: string): Promise<void> {
    const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt', 'decrypt']);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const sealed = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, new TextEncoder().encode(value));
    await set(name, { key, iv, sealed } satisfies ISealedSecret, store);
}

export function deleteSecret(name: string): Promise<void> {
    return del(name, store);
}
