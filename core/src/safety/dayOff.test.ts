import { expect, test } from 'vitest';

import { isDayOff } from './dayOff';

const morning = { startMinute: 540, endMinute: 720 };
const hours = {
    blocks: [1, 2, 3].map((weekday) => ({ weekday, ...morning })),
    exceptions: [
        { date: '2027-02-02', unavailable: true, blocks: [morning] },
        { date: '2027-02-03', unavailable: false, blocks: [] },
        { date: '2027-02-06', unavailable: false, blocks: [morning] },
    ],
};

test.for([
    ['the last minute of a working day, already tomorrow in UTC', '2027-02-01T23:59-08:00', false],
    ['the first minute of a date marked off', '2027-02-02T00:00-08:00', true],
    ['a date whose hours were all removed', '2027-02-03T10:00-08:00', true],
    ['a weekday with no hours', '2027-02-04T10:00-08:00', true],
    ['a Saturday with hours added', '2027-02-06T10:00-08:00', false],
])('%s', ([, instant, expected]) => {
    expect(isDayOff({ hours, timeZone: 'America/Los_Angeles' }, Date.parse(instant))).toBe(expected);
});
