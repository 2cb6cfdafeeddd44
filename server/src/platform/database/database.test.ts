import { randomUUID } from 'node:crypto';

import { outcomeOf } from '@leeward/test/support/api';
import { openClinic } from '@leeward/test/support/clinic';
import { openEmptyDatabase } from '@leeward/test/support/emptyDatabase';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { readCare } from '@/accounts/care';

import { MIGRATION_LOG } from './migrate';

const clinic = await openClinic();

test('a run of queries lets other work in', async () => {
    const order = [];
    await clinic.context.db.execute('select 1');
    setImmediate(() => order.push('other work'));
    for (let n = 0; n < 3; n++) await clinic.context.db.execute('select 1');
    order.push('queries');

    expect(order).toEqual(['other work', 'queries']);
});

test('look-ups that share a query each get their own row, or none', async () => {
    const [ana, ben] = await Promise.all([clinic.client(), clinic.client()]);
    const ids = [ben.id, randomUUID(), ana.id, ben.id];

    const found = await Promise.allSettled(ids.map((id) => readCare(clinic.context, id)));

    expect(found.map(({ value, reason }) => value?.userId ?? reason.code)).toEqual([
        ben.id,
        'not_found',
        ana.id,
        ben.id,
    ]);
});

test('callers who arrive together are each known by their own token', async () => {
    const people = await Promise.all([clinic.client(), clinic.client(), clinic.provider()]);
    const callers = [...people, ...people, ...people];
    const stranger = clinic.withToken('no-such-token');

    const [profiles, refusals] = await Promise.all([
        Promise.all(callers.map((caller) => caller.getMe())),
        Promise.all(callers.map(() => outcomeOf(stranger.getMe()))),
    ]);

    expect(profiles.map(({ id }) => id)).toEqual(callers.map(({ id }) => id));
    expect(new Set(refusals)).toEqual(new Set(['401 unauthenticated']));
});

test('a database that a later release has upgraded is refused', async () => {
    const database = await openEmptyDatabase();
    const { migrations } = clinic.context.assets;
    await database.migrate(migrations);
    await database.db.execute(
        sql`insert into ${MIGRATION_LOG} (hash, created_at) values ('later', ${Date.UTC(2099, 0)})`,
    );

    await expect(database.migrate(migrations)).rejects.toThrow(
        'A later release of Leeward has upgraded this database.',
    );
});
