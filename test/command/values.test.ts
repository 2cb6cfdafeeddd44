import { US_STATES } from '@leeward/core/intake/states';
import { printable } from '@leeward/server/cli/terminal/output';
import { spellDollars } from '@leeward/server/cli/terminal/spelling';
import { readDollars, readStates, readTimeZone } from '@leeward/server/cli/values';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.for(
    Object.entries({
        '25': 2500,
        ' $25.00 ': 2500,
        '$ 19.99': 1999,
        '12.5': 1250,
        '.50': 50,
        '40.': 4000,
        '0': 0,
        '1,200': 120_000,
        '25 USD': 2500,
        US$25: 2500,
        '25 dollars': 2500,
        '＄２５': 2500,
    }),
)('"%s" is %i cents', ([typed, cents]) => {
    expect(readDollars(typed)).toBe(cents);
});

test.for(['', '$', '.', '-5', '25,50', '0,500', '1.200', '12.345', '1e3', '2 5', 'free', '100000.01'])(
    '"%s" is no amount',
    (typed) => {
        expect(() => readDollars(typed)).toThrow(/dollars and cents|too much/);
    },
);

test('every amount reads back as it is printed', () => {
    fc.assert(
        fc.property(fc.nat(10_000_000), (cents) => readDollars(spellDollars(cents)) === cents),
        { seed: 6, numRuns: 500 },
    );
});

test.for([
    ['ny', ['NY']],
    ['NY NJ ct', ['NY', 'NJ', 'CT']],
    [' new  york, N.J. and Connecticut', ['NY', 'NJ', 'CT']],
    ['West Virginia / Virginia', ['WV', 'VA']],
    ['Washington, D.C.; Washington', ['DC', 'WA']],
])('"%s" names %j', ([typed, codes]) => {
    expect(readStates(typed)).toEqual(codes);
});

test('every state is known by its name, and a misspelt one is pointed out', () => {
    expect(readStates(Object.values(US_STATES).join(', '))).toEqual(Object.keys(US_STATES));
    expect(() => readStates('NY, Nevado')).toThrow('“nevado” is no state');
    expect(() => readStates(' ')).toThrow('is no state');
});

test('a time zone is named by a place, never by an offset that ignores summer time', () => {
    expect([' America/New York', 'america/chicago', 'UTC'].map(readTimeZone)).toEqual([
        'America/New_York',
        'America/Chicago',
        'UTC',
    ]);
    for (const typed of ['EST', 'mst', 'Etc/GMT+5', '-05:00', 'America/Boston', ''])
        expect(() => readTimeZone(typed)).toThrow('Name the zone by its city');
});

test('printed JSON holds no control code, and still means the same', () => {
    fc.assert(
        fc.property(fc.string({ unit: 'binary-ascii' }), (start) => {
            const text = `${start}\u009b\u202e\u2028`;
            const printed = printable(JSON.stringify(text));
            return /^[ -~]*$/.test(printed) && JSON.parse(printed) === text;
        }),
        { seed: 6 },
    );
});
