/** What a backup file holds: gzipped lines of JSON, the manifest first. */

import { createReadStream } from 'node:fs';
import { Readable, type Transform } from 'node:stream';
import { constants, createGunzip, createGzip } from 'node:zlib';

import { type ICipher } from '@/platform/keys/cipher';

import { BLOCK_BYTES, seal, unseal } from './sealedFile';

export interface IManifest {
    madeAt: number;
    /** The migrations that had been applied, each by its time in the journal. */
    migrations: number[];
    sequences: { name: string; value: string }[];
}

/** Rows are in PostgreSQL's own text form, which brings a column of any type back exactly. */
export interface IBatch {
    table: string;
    rows: string[];
}

export type TArchiveEntry = IManifest | IBatch;

const ZLIB_OPTIONS = { chunkSize: BLOCK_BYTES, level: constants.Z_BEST_SPEED };

function through(transform: Transform, source: AsyncIterable<Buffer | string>): AsyncIterable<Buffer> {
    return Readable.from(source, { objectMode: false }).compose<Transform>(transform);
}

/** Unlike readline, it reads nothing ahead, and a line here can hold an image. */
async function* linesOf(source: AsyncIterable<Buffer>): AsyncGenerator<string> {
    let parts: Buffer[] = [];
    for await (let chunk of source) {
        for (let end = chunk.indexOf('\n'); end >= 0; end = chunk.indexOf('\n')) {
            yield Buffer.concat([...parts, chunk.subarray(0, end)]).toString();
            parts = [];
            chunk = chunk.subarray(end + 1);
        }
        parts.push(chunk);
    }
}

async function* asLines(entries: AsyncIterable<TArchiveEntry>): AsyncGenerator<string> {
    for await (const entry of entries) yield `${JSON.stringify(entry)}\n`;
}

export function writeArchive(entries: AsyncIterable<TArchiveEntry>, master: ICipher): AsyncIterable<Buffer> {
    return seal(through(createGzip(ZLIB_OPTIONS), asLines(entries)), master);
}

/** `onProgress` is told how many of the file's bytes have been read. */
export async function* readArchive(
    path: string,
    master: ICipher,
    onProgress?: (bytes: number) => void,
): AsyncGenerator<TArchiveEntry> {
    const file = createReadStream(path, { highWaterMark: BLOCK_BYTES });
    const content = through(createGunzip(ZLIB_OPTIONS), unseal(file, master));
    for await (const line of linesOf(content)) {
        yield JSON.parse(line) as TArchiveEntry;
        onProgress?.(file.bytesRead);
    }
}
