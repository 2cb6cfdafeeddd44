import { exec } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { GATEWAY_KEY, TEST_CARDS } from '@leeward/dev/cardGateway';
import { ROOT } from '@leeward/dev/checkout';
import { PEOPLE } from '@leeward/dev/sample/people';
import { globSync } from 'tinyglobby';
import { beforeAll, describe, expect, test } from 'vitest';

const EXPORT = 'mobile/.cache/bundles';

const UNSHIPPED_FILE = /^(dev|test|bench)\/|@leeward\/(dev|test|bench)\/|\.(test|journey)\.tsx?$/;
const UNSHIPPED_WORDS = [
    ...Object.values(PEOPLE).flatMap(({ email, displayName }) => [email, displayName]),
    ...Object.values(TEST_CARDS),
    GATEWAY_KEY,
    '/__test/',
].filter(Boolean);

const readAll = (pattern) =>
    globSync(pattern, { cwd: ROOT, absolute: true, dot: true }).map((file) => readFileSync(file, 'utf8'));

const app = (platform) => ({
    entry: 'mobile/src/App.tsx',
    code: () => readAll(`${EXPORT}/_expo/static/js/${platform}/*.js`),
    sources: () =>
        readAll(`${EXPORT}/_expo/static/js/${platform}/*.map`)
            .flatMap((map) => JSON.parse(map).sources)
            .map((source) => source.replace(ROOT, '').replace(/^\//, '')),
});

const BUNDLES = {
    'the iOS app': app('ios'),
    'the Android app': app('android'),
    'the web app': app('web'),
    'the package': {
        entry: 'server/src/cli/main.ts',
        code: () => readAll('dist/**/*.{js,html,json,sql}'),
        // esbuild heads each module with its path.
        sources: () => readAll('dist/*.js').flatMap((code) => code.match(/(?<=^\/\/ )\S+\.\w+$/gm) ?? []),
    },
};

beforeAll(async () => {
    const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    const run = (command, folder, settings) =>
        promisify(exec)(command, { cwd: join(ROOT, folder), env: { ...env, ...settings } });
    await run('npm run build', '.');
    await run(`npx expo export --platform all --no-bytecode --source-maps --output-dir ../${EXPORT}`, 'mobile', {
        EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.invalid/1',
    });
});

describe.for(Object.entries(BUNDLES))('%s', ([, { entry, code, sources }]) => {
    test('is made of nothing from dev/, test/ or bench/', () => {
        const files = sources();
        expect(files).toContain(entry);
        expect(files.filter((file) => UNSHIPPED_FILE.test(file))).toEqual([]);
    });

    test('holds no test login, test card or test control', () => {
        const text = code().join('\n');
        const found = ['/auth/verify', ...UNSHIPPED_WORDS].filter((word) => text.includes(word));
        expect(found).toEqual(['/auth/verify']);
    });
});

test('only the phone apps carry Sentry', () => {
    const carriers = Object.keys(BUNDLES).filter((name) =>
        BUNDLES[name].sources().some((file) => file.includes('@sentry/')),
    );
    expect(carriers).toEqual(['the iOS app', 'the Android app']);
});

test.for(['ios', 'android', 'web'])('the %s app carries zod’s messages in one language', (platform) => {
    const files = app(platform).sources();
    expect(files.filter((file) => file.includes('zod/v4/locales/'))).toHaveLength(1);
});

test.for(['ios', 'android', 'web'])('the %s app carries one form library, and no agenda’s libraries', (platform) => {
    const files = app(platform).sources();
    const counted = /node_modules\/(react-hook-form|moment|recyclerlistview)\/|lodash\/lodash/;
    expect(files.filter((file) => counted.test(file))).toEqual([expect.stringContaining('react-hook-form')]);
});
