import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { globSync } from 'tinyglobby';

const ROOT = resolve(import.meta.dirname, '..');
const SOURCES = ['package-lock.json', 'patches/*', 'core/src/**', 'mobile/**', '{dev,test}/app/**'];
const NOT_SOURCES = ['**/*.test.*', '**/node_modules', 'mobile/{dist,ios,android}'];

export const WEB_APP_DIR = join(ROOT, 'mobile/dist');

function fingerprint(): string {
    const buildSettings = Object.entries(process.env).filter(([name]) => /^EXPO_PUBLIC_|^LEEWARD_\w+_PORT$/.test(name));
    const hash = createHash('sha256').update(JSON.stringify(buildSettings.sort()));
    for (const file of globSync(SOURCES, { cwd: ROOT, ignore: NOT_SOURCES }).sort())
        hash.update(file).update(readFileSync(join(ROOT, file)));
    return hash.digest('hex');
}

async function compress(file: string): Promise<void> {
    const content = readFileSync(file);
    writeFileSync(
        `${file}.br`,
        await promisify(brotliCompress)(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
    );
    writeFileSync(`${file}.gz`, await promisify(gzip)(content));
}

/** A release build by `expo export`. Progress goes to stderr. */
export async function exportApp(options: string): Promise<void> {
    // Not through npx, which during a global install from git looks for Expo among the global packages.
    const PATH = [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter);
    const env = { ...process.env, PATH, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    const expo = spawn(`expo export ${options}`, {
        shell: true,
        cwd: join(ROOT, 'mobile'),
        env,
        stdio: ['ignore', 2, 2],
    });
    await once(expo, 'exit');
    if (expo.exitCode !== 0) throw new Error('The app did not build.');
}

/** Exports the app for the web, unless the last export was made from these very sources. */
export async function buildWebApp(): Promise<void> {
    const stamp = join(WEB_APP_DIR, '.fingerprint');
    const wanted = fingerprint();
    if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;

    console.error('Building the app. The first time takes a few minutes…');
    await exportApp('--platform web');
    await Promise.all(globSync('**/*.{js,css}', { cwd: WEB_APP_DIR, absolute: true }).map(compress));
    writeFileSync(stamp, wanted);
}
