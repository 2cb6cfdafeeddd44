import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { SetupError } from '@/platform/setupError';

import { KEY_BYTES } from './cipher';

export function readKeyFile(path: string): Buffer {
    const key = Buffer.from(readFileSync(path, 'utf8').trim(), 'base64');
    if (key.length !== KEY_BYTES)
        throw new SetupError(`${path} is not a key: it must hold ${KEY_BYTES} bytes in base64.`);
    return key;
}

export function readOrCreateKeyFile(path: string): Buffer {
    if (!existsSync(path)) {
        mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
        writeFileSync(path, `${randomBytes(KEY_BYTES).toString('base64')}\n`, { flag: 'wx', mode: 0o600, flush: true });
    }
    return readKeyFile(path);
}
