/* eslint-disable @typescript-eslint/no-unsafe-class-instance-assignment -- expo-crypto types its keys as a base class */
import { toByteArray } from 'base64-js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

/** AES-256-GCM. A text opens only under the label that it was sealed with. */
export interface ICipher {
    seal: (text: string, label: string) => Promise<string>;
    open: (sealed: string, label: string) => Promise<string>;
}

const utf8 = (text: string): Uint8Array => new TextEncoder().encode(text);

export async function generateKey(): Promise<string> {
    return (await AESEncryptionKey.generate()).encoded('hex');
}

export async function cipherFor(hexKey: string): Promise<ICipher> {
    const key = await AESEncryptionKey.import(hexKey, 'hex');
    return {
        async seal(text, label) {
            const sealed = await aesEncryptAsync(utf8(text), key, { additionalData: utf8(label) });
            return sealed.combined('base64');
        },
        async open(sealed, label) {
            // On Android it takes bytes only.
            const data = AESSealedData.fromCombined(toByteArray(sealed));
            return new TextDecoder().decode(await aesDecryptAsync(data, key, { additionalData: utf8(label) }));
        },
    };
}
