/** As much of STUN's wire format (RFC 8489) as it takes to ask a relay for an address. */

import { createHmac, randomBytes } from 'node:crypto';

export const ATTRIBUTES = {
    username: 0x06,
    integrity: 0x08,
    error: 0x09,
    realm: 0x14,
    nonce: 0x15,
    relayedAddress: 0x16,
    transport: 0x19,
    mappedAddress: 0x20,
};

export type TAttributes = Map<number, Buffer>;

export const HEADER_BYTES = 20;

const COOKIE = Buffer.from('2112a442', 'hex');
const INTEGRITY_BYTES = 24;

const padded = (length: number): number => Math.ceil(length / 4) * 4;

function head(type: number, length: number): Buffer {
    const bytes = Buffer.alloc(4);
    bytes.writeUInt16BE(type);
    bytes.writeUInt16BE(length, 2);
    return bytes;
}

function attribute([type, value]: [number, Buffer]): Buffer {
    return Buffer.concat([head(type, value.length), value], 4 + padded(value.length));
}

/** Hides a port or an IPv4 address as STUN does, or reveals one. */
export function mask(bytes: Uint8Array): Buffer {
    return Buffer.from(bytes.map((byte, index) => byte ^ COOKIE.readUInt8(index)));
}

/** With a key, the message is signed. */
export function writeStun(
    type: number,
    attributes: TAttributes,
    { id = randomBytes(12), key }: { id?: Buffer; key?: Buffer } = {},
): Buffer {
    const body = Buffer.concat([...attributes].map(attribute));
    const message = Buffer.concat([head(type, body.length + (key ? INTEGRITY_BYTES : 0)), COOKIE, id, body]);
    if (!key) return message;
    const signature = createHmac('sha1', key).update(message).digest();
    return Buffer.concat([message, attribute([ATTRIBUTES.integrity, signature])]);
}

/** Nothing, until the whole message is there. */
export function readStun(bytes: Buffer): TAttributes | undefined {
    if (bytes.length < HEADER_BYTES || !bytes.subarray(4, 8).equals(COOKIE)) return undefined;
    const end = HEADER_BYTES + bytes.readUInt16BE(2);
    if (bytes.length < end) return undefined;

    const attributes: TAttributes = new Map();
    for (let at = HEADER_BYTES; at + 4 <= end; at += 4 + padded(bytes.readUInt16BE(at + 2)))
        attributes.set(bytes.readUInt16BE(at), bytes.subarray(at + 4, at + 4 + bytes.readUInt16BE(at + 2)));
    return attributes;
}
