import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { BOOKING_HORIZON, BOOKING_LEAD, sessionAt } from './policy';
import cases from './slot-cases.json';
import { slotCalendar } from './slotCalendar';
import { findSlots, slotObstacle } from './slots';
import { dateToDay, DAY, dayToDate, MINUTE, toIso } from '../time/units';

const QUARTER = 15 * MINUTE;

describe.each(['UTC', 'America/New_York', 'Australia/Lord_Howe', 'Pacific/Kiritimati'])('on a host in %s', (host) => {
    afterEach(() => vi.unstubAllEnvs());

    test.each(cases)('$id: $why', async (example) => {
        vi.stubEnv('TZ', host);
        // A fresh copy of the engine remembers no offset from another host zone.
        vi.resetModules();
        const engine = await import('./slotCalendar');
        const rules = {
            hours: example,
            timeZone: example.providerTimeZone,
            busy: example.busy.map(({ startAt, type }) => sessionAt(Date.parse(startAt), type)),
            type: example.type,
            now: Date.parse(example.now),
            lead: BOOKING_LEAD,
        };

        const found = engine.slotCalendar(rules, { timeZone: example.clientTimeZone, date: example.date, days: 1 });

        expect(found.slots).toEqual(example.expected);
        expect(found.days).toEqual([{ date: example.date, count: example.expected.length }]);
    });
});

const zones = fc.constantFrom(
    'America/New_York',
    'America/Phoenix',
    'America/Havana',
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
);
const quarterOfDay = fc.oneof(fc.integer({ min: 0, max: 14 }), fc.integer({ min: 0, max: 96 }), fc.constant(96));
const blocks = fc
    .uniqueArray(quarterOfDay, { minLength: 2, maxLength: 2 })
    .map((edges) => ({ startMinute: Math.min(...edges) * 15, endMinute: Math.max(...edges) * 15 }));

/** Five days around a clock change, seen from just before them or from the far end of the horizon. */
const situations = fc.constantFrom('2027-03-12', '2027-04-02', '2027-10-01', '2027-11-05').chain((date) => {
    const day = dateToDay(date);
    const exceptions = fc.record({
        date: fc.nat(4).map((n) => dayToDate(day + n)),
        unavailable: fc.boolean(),
        blocks: fc.array(blocks, { maxLength: 2 }),
    });
    return fc.record({
        day: fc.constant(day),
        timeZone: zones,
        hours: fc.record({
            blocks: fc.array(
                fc.tuple(fc.constantFrom(5, 6, 0, 0, 1), blocks).map(([weekday, block]) => ({ weekday, ...block })),
                { minLength: 2 },
            ),
            exceptions: fc.uniqueArray(exceptions, { selector: (exception) => exception.date, maxLength: 2 }),
        }),
        busy: fc.array(
            fc.nat(5 * 96).map((n) => sessionAt(day * DAY + n * QUARTER, n % 3 ? 'therapy50' : 'checkin25')),
        ),
        type: fc.constantFrom('therapy50', 'checkin25'),
        now: fc
            .tuple(fc.constantFrom(-2, -58), fc.nat(2 * 1440))
            .map(([days, minutes]) => (day + days) * DAY + minutes * MINUTE),
        lead: fc.constant(BOOKING_LEAD),
    });
});

/** The rules by brute force: reads a wall clock every quarter hour, and shares no arithmetic with the engine. */
function slotsByInspection({ day, timeZone, hours, busy, type, now }) {
    const wallClock = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    const ticks = Array.from({ length: 12 * 96 }, (_, n) => (day - 3) * DAY + n * QUARTER);
    const readings = ticks.map((tick) => Date.parse(`${wallClock.format(tick)}Z`));
    const firstShowing = (wall) => {
        if (readings.includes(wall)) return ticks[readings.indexOf(wall)];
        const beforeGap = readings.findIndex((reading) => reading > wall) - 1;
        return ticks[beforeGap] + wall - readings[beforeGap];
    };

    const working = Array.from({ length: 9 }, (_, n) => day - 2 + n).flatMap((each) => {
        const exception = hours.exceptions.find(({ date }) => date === dayToDate(each));
        const weekly = hours.blocks.filter(({ weekday }) => weekday === new Date(each * DAY).getUTCDay());
        return (exception?.unavailable ? [] : (exception?.blocks ?? weekly)).map((block) =>
            [block.startMinute, block.endMinute].map((minute) => firstShowing(each * DAY + minute * MINUTE)),
        );
    });
    const isFree = (at) =>
        working.some(([from, to]) => from <= at && at < to) && !busy.some(({ start, end }) => start <= at && at < end);
    const moments = Array.from({ length: type === 'therapy50' ? 10 : 5 }, (_, n) => n * 5 * MINUTE);

    return ticks
        .filter((start) => day * DAY <= start && start < (day + 5) * DAY)
        .filter((start) => now + BOOKING_LEAD <= start && start <= now + BOOKING_HORIZON)
        .filter((start) => moments.every((moment) => isFree(start + moment)));
}

const holds = (...property) => fc.assert(fc.property(...property), { seed: 20270107, numRuns: 120 });
const fiveDays = ({ day }) => ({ start: day * DAY, end: (day + 5) * DAY });

test('the engine agrees with reading the wall clock every quarter hour', () => {
    holds(situations, (rules) => {
        expect(findSlots(rules, fiveDays(rules))).toEqual(slotsByInspection(rules));
    });
});

test('every offered start passes the booking check, and no other does', () => {
    holds(situations, (rules) => {
        const starts = Array.from({ length: 5 * 288 }, (_, n) => rules.day * DAY + n * 5 * MINUTE);
        expect(starts.filter((start) => slotObstacle(rules, start) === null)).toEqual(
            findSlots(rules, fiveDays(rules)),
        );
    });
});

test('a span of days is its single days in a row, in any client zone', () => {
    holds(situations, zones, (rules, timeZone) => {
        const span = slotCalendar(rules, { timeZone, date: dayToDate(rules.day), days: 5 });
        const singles = span.days.map(({ date }) => slotCalendar(rules, { timeZone, date, days: 1 }));
        const dateOf = new Intl.DateTimeFormat('sv-SE', { timeZone });

        expect(span.slots).toEqual(singles.flatMap(({ slots }) => slots.map((slot) => toIso(Date.parse(slot)))));
        expect(span.slots.map((slot) => dateOf.format(new Date(slot)))).toEqual(
            span.days.flatMap(({ date, count }) => Array(count).fill(date)),
        );
    });
});
