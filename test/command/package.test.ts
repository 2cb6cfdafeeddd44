import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { COMMAND_DIR } from '../support/command';

function librariesLoadedBy(file) {
    const imports = readFileSync(join(COMMAND_DIR, file), 'utf8').matchAll(/^import\s[^"]*"(?!node:)([^"]+)"/gm);
    return [...imports].flatMap(([, name]) => (name.startsWith('.') ? librariesLoadedBy(name) : name));
}

test('the command starts without the server’s libraries', () => {
    expect(new Set(librariesLoadedBy('leeward.js'))).toEqual(
        new Set(['commander', 'libphonenumber-js', 'lru-cache', 'signal-exit', 'string-width', 'text-table', 'zod']),
    );
});
