// The part of expo-crypto that the app uses, on Node's AES-GCM, since the library's own mock encrypts nothing.
const { createCipheriv, createDecipheriv, randomBytes, randomUUID } = require('node:crypto');

const IV_SIZE = 12;
const TAG_SIZE = 16;

module.exports = {
    randomUUID,
    AESEncryptionKey: {
        generate: async () => ({ encoded: async (encoding) => randomBytes(32).toString(encoding) }),
        import: async (text, encoding) => Buffer.from(text, encoding),
    },
    AESSealedData: { fromCombined: (bytes) => bytes },
    async aesEncryptAsync(plaintext, key, { additionalData }) {
        const iv = randomBytes(IV_SIZE);
        const cipher = createCipheriv('aes-256-gcm', key, iv).setAAD(additionalData);
        const sealed = Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
        return { combined: async (encoding) => sealed.toString(encoding) };
    },
    async aesDecryptAsync(sealed, key, { additionalData }) {
        const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, IV_SIZE)).setAAD(additionalData);
        decipher.setAuthTag(sealed.subarray(-TAG_SIZE));
        return new Uint8Array(Buffer.concat([decipher.update(sealed.subarray(IV_SIZE, -TAG_SIZE)), decipher.final()]));
    },
};
