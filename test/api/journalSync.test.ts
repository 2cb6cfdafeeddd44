/** The app's own journal code, as two devices, against the real server. */

import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { Journal } from '../../mobile/src/services/journal/Journal';
import { withChanges } from '../../mobile/src/services/journal/changes';
import { openClinic } from '../support/clinic';

const clinic = await openClinic();

const text = (body) => ({ title: '', body, mood: 3, tags: [] });

function deviceOf(client) {
    const device = { calls: [], writesBeforeDeath: Infinity, isCacheFull: false };
    const disk = (isFull) => {
        const values = new Map();
        const write = async (change) => {
            if (device.writesBeforeDeath-- <= 0) throw new Error('The app was killed.');
            change();
        };
        const setMany = (pairs) =>
            isFull()
                ? Promise.reject(new Error('Disk full.'))
                : write(() => pairs.forEach(([key, value]) => values.set(key, structuredClone(value))));
        return {
            get: async (key) => values.get(key),
            getMany: async (keys) => keys.map((key) => values.get(key)),
            keys: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)).sort(),
            set: (key, value) => setMany([[key, value]]),
            setMany,
            remove: (key) => write(() => values.delete(key)),
        };
    };
    const call = async (route, request) => {
        if (device.writesBeforeDeath < 0) throw new Error('The app was killed.');
        device.calls.push(route);
        return client[route](request);
    };
    const parts = {
        cache: disk(() => device.isCacheFull),
        safe: disk(() => false),
        newId: randomUUID,
        now: clinic.context.clock.now,
        server: {
            save: (body) => call('saveJournalEntry', { body }),
            remove: (id, basedOn) => call('deleteJournalEntry', { params: { id }, query: { basedOn } }),
            changesAfter: (after) => call('listJournalChanges', { query: { after } }),
        },
    };

    device.restart = () => Object.assign(device, { writesBeforeDeath: Infinity, journal: new Journal(parts) });
    device.shown = async () => {
        await device.journal.readEverything();
        const { entries, changes } = device.journal.state.getState();
        return withChanges(entries, changes);
    };
    return device.restart();
}

test('whatever two devices do, and whatever is dropped or killed, no text is lost and none is doubled', async () => {
    const actions = [
        'write',
        'edit',
        'edit',
        'edit',
        'delete',
        'sync',
        'sync',
        'sync',
        'drop',
        'drop-reply',
        'drop-reply',
        'die',
        'restart',
    ];
    const steps = fc.array(fc.tuple(fc.nat(1), fc.constantFrom(...actions), fc.nat(99)), {
        minLength: 45,
        maxLength: 45,
    });
    let conflicts = 0;

    const property = fc.asyncProperty(fc.noBias(steps), async (sequence) => {
        const client = await clinic.client();
        const devices = [deviceOf(client), deviceOf(client)];
        // A text stands until someone who is looking at that very text edits or deletes it.
        const standing = new Set();

        for (const [step, [which, action, n]] of sequence.entries()) {
            const device = devices[which];
            const shown = await device.shown();
            expect(new Set(shown.map(({ body }) => body)).size).toBe(shown.length);
            expect(new Set(shown.map(({ id }) => id)).size).toBe(shown.length);
            const base = action === 'write' ? undefined : shown[n % shown.length];

            if (action === 'write' || action === 'edit') {
                await device.journal.write(text(`text ${step}`), base);
                standing.add(`text ${step}`).delete(base?.body);
            } else if (action === 'delete') {
                if (base) await device.journal.write(null, base);
                standing.delete(base?.body);
            } else if (action !== 'restart') {
                if (action.startsWith('drop'))
                    clinic.setFaults({ api: { mode: action, path: ['/journal', '/journal', '/journal/'][n % 3] } });
                if (action === 'die') device.writesBeforeDeath = n % 4;
                await Promise.allSettled([device.journal.sync()]);
                clinic.setFaults({});
            }
            if (action === 'die' || action === 'restart') device.restart();
        }

        for (const device of [...devices, devices[0]]) await device.journal.sync();
        const { items } = await client.listJournal();
        expect(items.map(({ body }) => body).sort()).toEqual([...standing].sort());
        for (const device of devices) expect(await device.restart().shown()).toEqual(items);
        conflicts += items.filter(({ isConflict }) => isConflict).length;
    });

    await fc.assert(property, { seed: 20270107, numRuns: 35, endOnFailure: true });
    expect(conflicts).toBeGreaterThan(10);
});

test('a refused entry blocks nothing, is not sent again, and syncs once it is mended', async () => {
    const client = await clinic.client();
    const device = deviceOf(client);
    for (const body of ['x'.repeat(20_001), 'second', 'third']) await device.journal.write(text(body));

    await device.journal.sync();
    await device.restart().journal.sync();
    const [, , refused] = (await device.shown()).sort((a, b) => a.body.localeCompare(b.body));
    expect(refused.refusal).toContain('too long');
    expect(device.calls.filter((route) => route === 'saveJournalEntry')).toHaveLength(3);

    await device.journal.write(text('shorter'), refused);
    await device.journal.sync();
    expect((await device.shown()).map(({ body, isPending, isConflict }) => [body, isPending ?? isConflict])).toEqual(
        ['shorter', 'third', 'second'].map((body) => [body, false]),
    );
});

test('a full disk is reported, stops no upload, and what it could not keep is fetched at the next start', async () => {
    const client = await clinic.client();
    const device = Object.assign(deviceOf(client), { isCacheFull: true });
    for (const body of ['first', 'second']) await device.journal.write(text(body));

    await device.journal.sync();
    expect(device.journal.state.getState()).toMatchObject({ isDiskFull: true, changes: [] });

    device.isCacheFull = false;
    await client.saveJournalEntry({ body: text('third') });
    await device.journal.sync();
    await device.restart().journal.sync();
    expect((await device.shown()).map(({ body }) => body)).toEqual(['third', 'second', 'first']);
});

test('a draft that is saved again, after the app was killed in mid-save, is one entry', async () => {
    const device = deviceOf(await clinic.client());
    const editId = randomUUID();
    await device.journal.write(text('once'), undefined, editId);
    await device.restart().journal.sync();

    await device.journal.write(text('once'), undefined, editId);
    expect(await device.shown()).toHaveLength(1);
    await device.journal.sync();
    expect(await device.shown()).toHaveLength(1);
});
