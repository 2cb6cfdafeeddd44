import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from '@leeward/dev/checkout';
import { SETTING_NAMES } from '@leeward/server/platform/environment';
import { expect, test } from 'vitest';

import { COMMAND_DIR } from '../support/command';

function librariesLoadedBy(file) {
    const imports = readFileSync(join(COMMAND_DIR, file), 'utf8').matchAll(/^import\s[^"]*"(?!node:)([^"]+)"/gm);
    return [...imports].flatMap(([, name]) => (name.startsWith('.') ? librariesLoadedBy(name) : name));
}

test('the command starts without the server’s libraries', () => {
    expect(new Set(librariesLoadedBy('leeward.js'))).toEqual(
        new Set(['commander', 'exit-hook', 'libphonenumber-js', 'lru-cache', 'string-width', 'text-table', 'zod']),
    );
});

test('the manual names every setting', () => {
    const manual = readFileSync(join(ROOT, 'docs/operations/settings.md'), 'utf8');
    expect(SETTING_NAMES.filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
});
