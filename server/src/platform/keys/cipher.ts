import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

export const KEY_BYTES = 32;

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** How much longer sealing makes a value. */
export const SEAL_BYTES = NONCE_BYTES + TAG_BYTES;

/** `label` names where a value belongs, usually by its row's id. Copied anywhere else, it does not open. */
export interface ICipher {
    seal: (plain: Uint8Array, label: string) => Buffer;
    open: (sealed: Uint8Array, label: string) => Buffer;
    /** Through JSON, which returns any string exactly as it was, broken surrogates included. */
    sealJson: (value: unknown, label: string) => Buffer;
    openJson: (sealed: Uint8Array, label: string) => unknown;
}

/** A sealed value is its nonce, its ciphertext, then its tag. */
export function createCipher(key: Uint8Array): ICipher {
    const seal: ICipher['seal'] = (plain, label) => {
        const nonce = randomBytes(NONCE_BYTES);
        const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(Buffer.from(label));
        return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
    };
    const open: ICipher['open'] = (sealed, label) => {
        const decipher = createDecipheriv(ALGORITHM, key, sealed.subarray(0, NONCE_BYTES), { authTagLength: TAG_BYTES })
            .setAAD(Buffer.from(label))
            .setAuthTag(sealed.subarray(-TAG_BYTES));
        const plain = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
        // Checks the tag. GCM holds no bytes back for it.
        decipher.final();
        return plain;
    };
    return {
        seal,
        open,
        sealJson: (value, label) => seal(Buffer.from(JSON.stringify(value)), label),
        openJson: (sealed, label): unknown => JSON.parse(open(sealed, label).toString()),
    };
}
