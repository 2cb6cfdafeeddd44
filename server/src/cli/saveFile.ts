import { accessSync, constants, createWriteStream, existsSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';

import onExit from 'signal-exit';

import { Failure } from './failure';
import { withProgress } from './terminal/progress';

/** The file is closed to other users, never replaces another, and gets its name only once it is whole. */
export async function saveFile(
    file: string,
    content: AsyncIterable<Buffer> | Buffer[],
): Promise<{ file: string; bytes: number }> {
    if (existsSync(file)) throw new Failure('failed', `${file} already exists. Give another name, or remove it.`);
    accessSync(dirname(file), constants.W_OK);

    const unfinished = `${file}.${process.pid}.unfinished`;
    onExit(() => rmSync(unfinished, { force: true }));
    let bytes = 0;
    await withProgress(`Saving ${file}`, undefined, (onProgress) =>
        pipeline(
            async function* () {
                for await (const chunk of content) {
                    onProgress((bytes += chunk.length));
                    yield chunk;
                }
            },
            createWriteStream(unfinished, { flags: 'wx', mode: 0o600, flush: true }),
        ),
    );
    renameSync(unfinished, file);
    return { file, bytes };
}
