import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { build } from 'esbuild';

/** Builds the video room's page. A file that is already right is left alone, since another server may be serving it. */
export async function buildRoom(outdir: string): Promise<void> {
    const { outputFiles } = await build({
        absWorkingDir: resolve(import.meta.dirname, '../server/room'),
        entryPoints: ['index.html', 'main.ts', 'room.css'],
        loader: { '.html': 'copy' },
        outdir,
        bundle: true,
        minify: true,
        format: 'esm',
        target: ['ios16.4', 'chrome100'],
        write: false,
    });

    mkdirSync(outdir, { recursive: true });
    for (const { path, contents } of outputFiles)
        if (!existsSync(path) || !readFileSync(path).equals(contents)) writeFileSync(path, contents);
}
