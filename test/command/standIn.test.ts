import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createInterface } from 'node:readline';

import { expect, onTestFailed, test } from 'vitest';

test('a signal to npm alone stops the stand-in, which removes its files', { timeout: 180_000 }, async () => {
    const npm = spawn('npm', ['run', '--silent', 'stand-in'], {
        env: { ...process.env, DATABASE_URL: '' },
        stdio: ['ignore', 'pipe', 'inherit'],
        detached: true,
    });
    onTestFailed(() => npm.stdout.closed || process.kill(-npm.pid));
    const [line] = await once(createInterface(npm.stdout), 'line');
    const { caFile } = JSON.parse(line);
    expect(existsSync(caFile)).toBe(true);

    npm.kill('SIGTERM');
    // Its output closes only once every process that shares it has ended.
    await once(npm, 'close');

    expect(existsSync(caFile)).toBe(false);
});
