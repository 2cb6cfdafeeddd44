import { cpSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { build } from 'esbuild';

import { buildRoom } from './room';
import manifest from '../package.json' with { type: 'json' };
import tsconfig from '../tsconfig.json' with { type: 'json' };

const ROOT = resolve(import.meta.dirname, '..');

/** Bundles the `leeward` command, with core inside it, into a folder one level below package.json. */
export async function buildCommand(outdir: string): Promise<void> {
    await build({
        absWorkingDir: ROOT,
        entryPoints: { leeward: 'server/src/cli/main.ts' },
        outdir,
        bundle: true,
        splitting: true,
        platform: 'node',
        target: 'node20',
        format: 'esm',
        external: Object.keys(manifest.dependencies),
        // Otherwise importing a type loads its module, and every command would start with the server's libraries.
        tsconfigRaw: { compilerOptions: { ...tsconfig.compilerOptions, verbatimModuleSyntax: false } },
    });
    cpSync(join(ROOT, 'server/migrations'), join(outdir, 'migrations'), { recursive: true });
    await buildRoom(join(outdir, 'room'));
}
