import { HOUR, MINUTE, toIso } from '@leeward/core/time/units';
import { outcomeOf } from '@leeward/test/support/api';
import { openClinic } from '@leeward/test/support/clinic';
import { book, bookedPractice, feb, OFFICE_HOURS, practice, SLOT_CASES } from '@leeward/test/support/scheduling';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const clinic = await openClinic();

test.each(SLOT_CASES)('$id: $why', async ({ now, blocks, exceptions, busy, type, date, expected, ...zones }) => {
    await clinic.setClock(now);
    const provider = await clinic.provider({ timeZone: zones.providerTimeZone, hours: { blocks, exceptions } });
    for (const taken of busy) await clinic.appointment(await clinic.client(provider), taken.startAt, taken.type);
    const client = await clinic.client(provider, { timeZone: zones.clientTimeZone });

    expect(await client.listSlots({ query: { type, date } })).toMatchObject({
        timeZone: zones.clientTimeZone,
        slots: expected,
    });
});

test('every offered slot can be booked, and no other start can', async () => {
    // The night on which New York's clocks go forward, with the 24-hour lead ending inside it.
    const midnight = Date.parse('2027-03-14T05:00:00Z');
    const blocks = fc
        .tuple(fc.nat(10), fc.integer({ min: 1, max: 8 }))
        .map(([from, length]) => ({ weekday: 0, startMinute: from * 15, endMinute: (from + length) * 15 }));
    const starts = Array.from({ length: 17 }, (_, n) => toIso(midnight + n * 15 * MINUTE))
        .concat(toIso(midnight + 65 * MINUTE))
        .sort();
    let offeredInAll = 0;

    const property = fc.asyncProperty(
        fc.array(blocks, { minLength: 2, maxLength: 4 }),
        fc.constantFrom('therapy50', 'checkin25'),
        fc.constantFrom(...starts),
        fc.nat(45),
        async (hours, type, takenAt, minutes) => {
            await clinic.setClock(midnight - 24 * HOUR + minutes * MINUTE);
            const { provider, client } = await practice(clinic, { blocks: hours, exceptions: [] });
            await clinic.appointment(await clinic.client(provider), takenAt, 'checkin25');
            const { slots } = await client.listSlots({ query: { type, date: '2027-03-13', days: 2 } });

            const bookable = [];
            for (const startAt of starts) {
                const attempt = client
                    .bookAppointment({ body: { type, startAt } })
                    .then((params) => client.cancelAppointment({ params }));
                if ((await outcomeOf(attempt)) === 'ok') bookable.push(startAt);
            }
            expect(bookable).toEqual(slots);
            offeredInAll += slots.length;
        },
    );

    await fc.assert(property, { seed: 20270107, numRuns: 10 });
    expect(offeredInAll).toBeGreaterThan(10);
});

test.each([
    [{ blocks: [{ weekday: 1, startMinute: 545, endMinute: 720 }] }, 'blocks.0.startMinute', 'quarter hour'],
    [{ blocks: [{ weekday: 1, startMinute: 720, endMinute: 720 }] }, 'blocks.0.endMinute', 'after the start'],
    [{ blocks: [{ weekday: 7, startMinute: 540, endMinute: 720 }] }, 'blocks.0.weekday', '6'],
    [{ exceptions: [{ date: '2027-02-30', unavailable: true }] }, 'exceptions.0.date', 'a date like'],
    [{ exceptions: [{ date: '2027-02-08', unavailable: false }] }, 'exceptions.0.blocks', 'day off'],
])('hours with %j are refused at the field, and the old ones stand', async (changes, field, sentence) => {
    const { provider } = await practice(clinic);

    await expect(provider.setAvailability({ body: { ...OFFICE_HOURS, ...changes } })).rejects.toMatchObject({
        status: 400,
        fields: { [field]: expect.stringContaining(sentence) },
    });
    expect(await provider.getAvailability()).toMatchObject(OFFICE_HOURS);
});

test('of two saves from one version of the hours, one is refused; a repeat and a save with no version are not', async () => {
    const { provider } = await practice(clinic);
    const { version } = await provider.getAvailability();
    const edits = ['2027-02-08', '2027-02-09'].map((date) => ({
        ...OFFICE_HOURS,
        exceptions: [{ date, unavailable: true }],
    }));
    const saveBoth = () =>
        Promise.all(edits.map((hours) => outcomeOf(provider.setAvailability({ body: { ...hours, version } }))));

    const outcomes = await saveBoth();
    expect(outcomes.toSorted()).toEqual(['409 hours_changed', 'ok']);
    expect(await saveBoth()).toEqual(outcomes);
    expect(await provider.getAvailability()).toMatchObject({ ...edits[outcomes.indexOf('ok')], version: version + 1 });

    expect(await provider.setAvailability({ body: OFFICE_HOURS })).toMatchObject({
        exceptions: [],
        version: version + 2,
    });
});

test('"same time next week" skips weeks that are booked, and offers the nearest times when it is taken', async () => {
    const { provider, client, params } = await bookedPractice(clinic);
    expect(await client.getRepeatOffer({ params })).toEqual({ sameTime: feb(15), nearest: [] });

    await book(client, feb(17));
    expect((await client.getRepeatOffer({ params })).sameTime).toBe(feb(22));

    await book(await clinic.client(provider), feb(22));
    expect(await client.getRepeatOffer({ params })).toEqual({
        sameTime: null,
        nearest: ['10:00', '10:15', '10:30'].map((time) => feb(22, time)),
    });
});

test('"same time next week" keeps the wall-clock time across a clock change', async () => {
    const { client } = await practice(clinic);
    const params = await book(client, '2027-03-09T14:00:00-05:00');

    expect((await client.getRepeatOffer({ params })).sameTime).toBe(toIso(Date.parse('2027-03-16T14:00:00-04:00')));
});

test('appointments are listed by start, in pages, between days of the caller’s own zone', async () => {
    const client = await clinic.client(undefined, { timeZone: 'America/Los_Angeles' });
    const starts = [feb(8, '02:00'), feb(8, '03:00'), feb(9), feb(10, '02:00'), feb(10, '03:00')];
    for (const startAt of starts.toReversed()) await clinic.appointment(client, startAt);
    const query = { from: '2027-02-08', to: '2027-02-09', limit: 2 };

    const first = await client.listAppointments({ query });
    const second = await client.listAppointments({ query: { ...query, cursor: first.nextCursor } });

    expect([...first.items, ...second.items].map(({ startAt }) => startAt)).toEqual(starts.slice(1, 4));
    expect(second.nextCursor).toBeNull();
    expect(await outcomeOf(client.listAppointments({ query: { cursor: 'made-up' } }))).toBe('400 invalid_request');
});
