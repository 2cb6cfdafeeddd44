import { fsyncSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openEmbedded } from '@leeward/server/platform/database/embedded';
import { createLog } from '@leeward/server/platform/log';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';

vi.mock('node:fs', async (original) => {
    const fs = await original();
    return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

test('the embedded database syncs a commit to disk before it returns', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'leeward-'));
    const database = await openEmbedded(join(folder, 'database'), createLog('silent'));
    onTestFinished(() => database.close().then(() => rmSync(folder, { recursive: true })));
    await database.db.execute(sql`create table notes (body text)`);
    vi.mocked(fsyncSync).mockClear();

    await database.transaction((db) => db.execute(sql`insert into notes values ('kept')`));

    expect(fsyncSync).toHaveBeenCalled();
});
