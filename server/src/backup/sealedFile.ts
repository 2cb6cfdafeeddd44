/**
 * A backup file is a signature, a key of its own that the master key wraps, and then sealed blocks of one size. Each
 * block opens only in its place, and says inside how much of it is content. The last is the one that is not full.
 */

import { randomBytes } from 'node:crypto';

import { createCipher, type ICipher, KEY_BYTES, SEAL_BYTES } from '@/platform/keys/cipher';
import { SetupError } from '@/platform/setupError';

const SIGNATURE = Buffer.from('Leeward backup 1\n');
const KEY_LABEL = 'backup key';
const LENGTH_BYTES = 4;
const CONTENT_BYTES = 256 * 1024;

export const HEADER_BYTES = SIGNATURE.length + KEY_BYTES + SEAL_BYTES;
export const BLOCK_BYTES = LENGTH_BYTES + CONTENT_BYTES + SEAL_BYTES;

type TBytes = AsyncIterable<Buffer>;

/** Always ends with a short piece, which can be empty. */
async function* inPieces(source: TBytes, firstSize: number, laterSize = firstSize): AsyncGenerator<Buffer> {
    let size = firstSize;
    let rest: Buffer = Buffer.alloc(0);
    for await (const chunk of source) {
        rest = Buffer.concat([rest, chunk]);
        for (; rest.length >= size; size = laterSize) {
            yield rest.subarray(0, size);
            rest = rest.subarray(size);
        }
    }
    yield rest;
}

export async function* seal(content: TBytes, master: ICipher): AsyncGenerator<Buffer> {
    const key = randomBytes(KEY_BYTES);
    yield Buffer.concat([SIGNATURE, master.seal(key, KEY_LABEL)]);

    const cipher = createCipher(key);
    let index = 0;
    for await (const piece of inPieces(content, CONTENT_BYTES)) {
        const block = Buffer.alloc(LENGTH_BYTES + CONTENT_BYTES);
        piece.copy(block, block.writeUInt32BE(piece.length));
        yield cipher.seal(block, `block ${index++}`);
    }
}

function cutOff(): never {
    throw new SetupError('The backup is cut off. Copy it again, or use an earlier one.');
}

function openHeader(header: Buffer, master: ICipher): ICipher {
    if (!header.subarray(0, SIGNATURE.length).equals(SIGNATURE)) {
        throw new SetupError('That file is not a Leeward backup.');
    }
    if (header.length < HEADER_BYTES) cutOff();
    try {
        return createCipher(master.open(header.subarray(SIGNATURE.length), KEY_LABEL));
    } catch {
        throw new SetupError('The master key does not open this backup. Use the key that was in use when it was made.');
    }
}

function damaged(): never {
    throw new SetupError('The backup is damaged. Copy it again, or use an earlier one.');
}

function openBlock(sealed: Buffer, cipher: ICipher, index: number): Buffer {
    if (sealed.length < BLOCK_BYTES) cutOff();
    try {
        const block = cipher.open(sealed, `block ${index}`);
        return block.subarray(LENGTH_BYTES, LENGTH_BYTES + block.readUInt32BE());
    } catch {
        return damaged();
    }
}

export async function* unseal(file: TBytes, master: ICipher): AsyncGenerator<Buffer> {
    let cipher: ICipher | undefined;
    let index = 0;
    let isComplete = false;
    for await (const piece of inPieces(file, HEADER_BYTES, BLOCK_BYTES)) {
        if (!cipher) {
            cipher = openHeader(piece, master);
        } else if (!isComplete) {
            const content = openBlock(piece, cipher, index++);
            isComplete = content.length < CONTENT_BYTES;
            yield content;
        } else if (piece.length > 0) {
            damaged();
        }
    }
}
