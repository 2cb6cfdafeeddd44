import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { cpSync, createWriteStream, mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';

import { createCipher } from '@/platform/keys/cipher';

import { readArchive } from './archive';
import { checkBackup, restore } from './restore';
import { BLOCK_BYTES, HEADER_BYTES } from './sealedFile';
import { openClinic } from '../../../test/support/clinic';
import { openEmptyDatabase } from '../../../test/support/emptyDatabase';
import { uploadPhoto } from '../../../test/support/images';
import { book, bookedPractice, feb } from '../../../test/support/scheduling';

const clinic = await openClinic();
const { db, keyring, assets, settings } = clinic.context;

const newFolder = () => mkdtempSync(join(settings.dataDir, 'test-'));
const rowsOf = async (source, query) => (await source.execute(sql.raw(query))).rows;
const startBackup = async () => (await clinic.operator.http.get('/operator/backup', { responseType: 'stream' })).data;

async function save(stream) {
    const file = join(newFolder(), 'backup');
    await pipeline(stream, createWriteStream(file));
    return file;
}

async function restoreInto(target, file, migrations = assets.migrations) {
    const read = () => readArchive(file, keyring.master);
    return restore(target, await checkBackup(read(), migrations), read());
}

/** Every row, sequence, constraint and trigger. */
async function contentsOf(source) {
    const contents = {};
    const tables = `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'drizzle')`;
    for (const { name } of await rowsOf(source, tables)) {
        contents[name] = await source.transaction(async (tx) => {
            await tx.execute(`set local time zone 'UTC'`);
            return rowsOf(tx, `select md5(row(source.*)::text) from ${name} as source order by 1`);
        });
    }
    return {
        ...contents,
        sequences: await rowsOf(source, 'select sequencename, last_value::text from pg_sequences order by 1'),
        triggers: await rowsOf(source, 'select tgname, tgenabled from pg_trigger where not tgisinternal order by 1'),
        constraints: await rowsOf(
            source,
            `select conname, pg_get_constraintdef(oid) from pg_constraint
             where connamespace = 'public'::regnamespace and contype <> 'n' order by 1, 2`,
        ),
    };
}

/** The migrations of a release to come. */
function laterRelease(statement) {
    const folder = newFolder();
    cpSync(assets.migrations, folder, { recursive: true });
    const journalFile = join(folder, 'meta/_journal.json');
    const journal = JSON.parse(readFileSync(journalFile, 'utf8'));
    const last = journal.entries.at(-1);
    journal.entries.push({ ...last, idx: last.idx + 1, when: last.when + 1, tag: 'later' });
    writeFileSync(journalFile, JSON.stringify(journal));
    writeFileSync(join(folder, 'later.sql'), statement);
    return folder;
}

async function addBallast(megabytes) {
    await db.execute('create table ballast (bytes bytea)');
    onTestFinished(() => db.execute('drop table ballast'));
    await db.execute(
        sql`insert into ballast select ${randomBytes(2 ** 18)}::bytea from generate_series(1, ${megabytes * 4}::int)`,
    );
}

test.for(['the same kind of', 'an embedded'])('everything comes back in %s database', async (kind) => {
    const { client, params } = await bookedPractice(clinic);
    await client.cancelAppointment({ params });
    await book(client, feb(9));
    await uploadPhoto(client);
    await client.saveJournalEntry({ body: { title: '', body: 'A quiet day.', mood: 3, tags: [] } });
    await clinic.provider({ displayName: String.raw`Zoë "Z" O'Hara, \N (NULL) {🌊}` });
    await clinic.standIn.server.sweep();

    const file = await save(await startBackup());
    const target = await openEmptyDatabase({ isEmbedded: kind === 'an embedded' });
    expect(await restoreInto(target, file)).toEqual({ foreignTables: [] });
    await target.migrate(assets.migrations);

    const original = await contentsOf(db);
    for (const table of ['uploads', 'journal_entries']) expect(original[`public.${table}`]).not.toEqual([]);
    expect(await contentsOf(target.db)).toEqual(original);
});

test('a reader who stalls holds nobody up, and still gets the clinic as it was when they asked', async () => {
    const { client } = await bookedPractice(clinic);
    await addBallast(24);
    const heldCursors = async () => rowsOf(db, 'select name from pg_cursors where is_holdable');

    const stalled = await startBackup();
    await once(stalled, 'readable');
    const later = await book(client, feb(10));
    if (!settings.databaseUrl) expect(await heldCursors()).not.toEqual([]);

    const target = await openEmptyDatabase();
    expect(await restoreInto(target, await save(stalled))).toEqual({ foreignTables: ['ballast'] });
    for (const table of ['appointments', 'ledger', 'time_claims']) {
        const rows = await rowsOf(target.db, `select * from ${table} where client_id = '${client.id}'`);
        expect(rows).toHaveLength(1);
        expect(JSON.stringify(rows)).not.toContain(later.id);
    }

    (await startBackup()).destroy();
    await expect.poll(heldCursors, { timeout: 60_000 }).toEqual([]);
});

test('without the master key, a backup shows neither its contents nor their exact size', async () => {
    const { client } = await bookedPractice(clinic);
    const file = await save(await startBackup());
    const bytes = readFileSync(file);

    for (const word of [client.email, client.id, 'journal', 'users']) expect(bytes.includes(word)).toBe(false);
    expect((bytes.length - HEADER_BYTES) % BLOCK_BYTES).toBe(0);
    await expect(checkBackup(readArchive(file, createCipher(randomBytes(32))), assets.migrations)).rejects.toThrow(
        'The master key does not open this backup',
    );
});

test('a file that is cut off, altered, reordered or something else is refused, and leaves nothing behind', async () => {
    await addBallast(1);
    const file = await save(await startBackup());
    const checked = await checkBackup(readArchive(file, keyring.master), assets.migrations);
    const whole = readFileSync(file);
    const blockAt = (index) => HEADER_BYTES + index * BLOCK_BYTES;
    const part = (from, to) => whole.subarray(from, to);
    const target = await openEmptyDatabase();

    for (const [parts, complaint] of [
        [[], 'not a Leeward backup'],
        [[Buffer.from('id,amount\n')], 'not a Leeward backup'],
        ...[30, blockAt(0), blockAt(1), blockAt(2) + 9, -BLOCK_BYTES, -1].map((end) => [[part(0, end)], 'cut off']),
        [[part(0, -1), Buffer.of(~whole.at(-1))], 'damaged'],
        [[part(0, blockAt(1)), part(blockAt(2))], 'damaged'],
        [[whole, Buffer.of(0)], 'damaged'],
    ]) {
        writeFileSync(file, Buffer.concat(parts));
        await expect(restore(target, checked, readArchive(file, keyring.master))).rejects.toThrow(complaint);
        expect(await rowsOf(target.db, `select from pg_tables where schemaname in ('public', 'drizzle')`)).toEqual([]);
    }
});

test('a database that is in use is never restored over', async () => {
    const file = await save(await startBackup());
    const { client } = await bookedPractice(clinic);

    await expect(restoreInto(clinic.context.database, file)).rejects.toThrow('not empty');
    expect((await client.listAppointments()).items).toHaveLength(1);
});

test('a later release loads the rows into the tables that they came from, and then migrates them', async () => {
    const { id } = await clinic.provider({ displayName: 'Noor Haddad' });
    const release = laterRelease('alter table users rename column display_name to known_as');
    const target = await openEmptyDatabase();

    await restoreInto(target, await save(await startBackup()), release);
    await target.migrate(release);
    expect(await rowsOf(target.db, `select known_as from users where id = '${id}'`)).toEqual([
        { known_as: 'Noor Haddad' },
    ]);
});

test('a table that a later release adds is backed up unasked, and an earlier release refuses that backup', async () => {
    const release = laterRelease(`create table line (
        id int generated always as identity, source numeric[], twice int generated always as (id * 2) stored
    );--> statement-breakpoint
    insert into line (source) values ('{0.1,NULL}')`);
    await clinic.context.database.migrate(release);
    const file = await save(await startBackup());
    const target = await openEmptyDatabase();

    await expect(restoreInto(target, file)).rejects.toThrow('A later release');
    await restoreInto(target, file, release);
    expect(await rowsOf(target.db, 'select line::text from line')).toEqual([{ line: '(1,"{0.1,NULL}",2)' }]);
});
