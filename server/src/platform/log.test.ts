import { randomUUID } from 'node:crypto';

import { holdsMarker, MARKER } from '@leeward/test/support/marker';
import { expect, test } from 'vitest';

import { createLog } from './log';

function linesOf(write) {
    const lines = [];
    write(createLog('info', { write: (line) => lines.push(line) }));
    return lines;
}

test('a line keeps ids and allowed fields, and drops the rest', () => {
    const userId = randomUUID();
    const [line] = linesOf((log) => log.warn({ userId, threadId: MARKER, body: MARKER, route: 'getMe' }, 'Odd'));
    expect(JSON.parse(line)).toEqual({ level: 40, time: expect.any(Number), userId, route: 'getMe', msg: 'Odd' });
});

test('an error leaves its type, code and frames, however it is passed', () => {
    const cause = Object.assign(new RangeError(MARKER), { code: '22021', detail: MARKER });
    const error = new Error(`Failed query\n    at ${MARKER}`, { cause });
    const lines = linesOf((log) => {
        log.error({ error }, 'Failed');
        log.error(error);
        log.error({ err: error });
        log.error({ error: MARKER }, 'Failed with %s', MARKER);
    });

    expect(JSON.parse(lines[0]).error).toMatchObject({
        frames: expect.arrayContaining([expect.stringContaining('log.test.ts')]),
        cause: { type: 'RangeError', code: '22021' },
    });
    expect(lines.map(holdsMarker)).toEqual([false, false, false, false]);
});
