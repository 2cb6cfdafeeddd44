import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
    dateRanges,
    withNextBlock,
    weekdayBlocks,
    withDates,
    withoutDates,
    withoutPastDates,
    withWeekdays,
} from './hourEdits';
import { hoursSchema, NO_HOURS } from './hours';
import { dateToDay, dayToDate } from '../time/units';

const block = (from, to) => ({ startMinute: from * 60, endMinute: to * 60 });
const vacation = withDates(NO_HOURS, { from: '2027-02-26', to: '2027-03-02', blocks: [] });

test('hours for some weekdays replace theirs, merged, and leave the others', () => {
    const before = withWeekdays(NO_HOURS, { weekdays: [1, 2], blocks: [block(9, 12)] });
    const after = withWeekdays(before, { weekdays: [2, 3], blocks: [block(20, 24), block(13, 15), block(14, 17)] });

    expect([1, 2, 3].map((weekday) => weekdayBlocks(after, weekday))).toEqual([
        [block(9, 12)],
        [block(13, 17), block(20, 24)],
        [block(13, 17), block(20, 24)],
    ]);
});

test('other hours in the middle of days off split them', () => {
    const shortDay = { from: '2027-02-28', to: '2027-02-28', blocks: [block(9, 10)] };

    expect(dateRanges(withDates(vacation, shortDay))).toEqual([
        { from: '2027-02-26', to: '2027-02-27', blocks: [] },
        shortDay,
        { from: '2027-03-01', to: '2027-03-02', blocks: [] },
    ]);
});

test('a range that is under way keeps today and what follows', () => {
    expect(dateRanges(withoutPastDates(vacation, '2027-03-01'))).toEqual([
        { from: '2027-03-01', to: '2027-03-02', blocks: [] },
    ]);
});

test('the next block follows a break, and ends by midnight', () => {
    expect(withNextBlock([block(9, 12)]).at(-1)).toEqual(block(13, 17));
    expect(withNextBlock([block(9, 21)]).at(-1)).toEqual(block(22, 24));
    expect(withNextBlock([block(9, 23)]).at(-1)).toEqual(block(9, 17));
});

test('any edits give valid hours, whose ranges hold exactly their exceptions', () => {
    const first = dateToDay('2027-03-01');
    const edits = fc
        .tuple(fc.nat(20), fc.nat(6), fc.subarray([block(9, 12), block(11, 14), block(18, 24)]), fc.boolean())
        .map(([start, length, blocks, isRemoval]) => (hours) => {
            const dates = { from: dayToDate(first + start), to: dayToDate(first + start + length), blocks };
            return isRemoval ? withoutDates(hours, dates) : withDates(hours, dates);
        });

    fc.assert(
        fc.property(fc.array(edits), (all) => {
            const hours = all.reduce((edited, edit) => edit(edited), NO_HOURS);
            expect(hoursSchema.safeParse(hours).success).toBe(true);
            expect(new Set(dateRanges(hours).reduce(withDates, NO_HOURS).exceptions)).toEqual(
                new Set(hours.exceptions),
            );
        }),
        { seed: 3 },
    );
});
