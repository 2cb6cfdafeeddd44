import { randomBytes } from 'node:crypto';
import {
    closeSync,
    existsSync,
    fsyncSync,
    mkdirSync,
    openSync,
    readFileSync,
    realpathSync,
    renameSync,
    writeFileSync,
} from 'node:fs';
import { dirname } from 'node:path';

import { SetupError } from '@/platform/setupError';

import { KEY_BYTES } from './cipher';

export function readKeyFile(path: string): Buffer {
    const key = Buffer.from(readFileSync(path, 'utf8').trim(), 'base64');
    if (key.length !== KEY_BYTES)
        throw new SetupError(`${path} is not a key: it must hold ${KEY_BYTES} bytes in base64.`);
    return key;
}

/** A power cut can lose a new name even though its file was flushed. Windows cannot sync a folder. */
function syncFolderOf(path: string): void {
    if (process.platform === 'win32') return;
    const folder = openSync(dirname(path), 'r');
    fsyncSync(folder);
    closeSync(folder);
}

export function writeKeyFile(path: string, key: Buffer): void {
    mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
    writeFileSync(path, `${key.toString('base64')}\n`, { flag: 'wx', mode: 0o600, flush: true });
    syncFolderOf(path);
}

export function moveKeyFile(from: string, to: string): void {
    renameSync(from, to);
    syncFolderOf(to);
}

export function readOrCreateKeyFile(path: string): Buffer {
    if (!existsSync(path)) writeKeyFile(path, randomBytes(KEY_BYTES));
    return readKeyFile(path);
}

/** Where a new master key waits while the database is changed over to it. */
export function nextKeyFileOf(masterKeyFile: string): string {
    return `${realpathSync(masterKeyFile)}.next`;
}
