import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readingsOf, typedDate } from './typedDate';

const read = (text) => {
    const { data, error } = typedDate.safeParse(text);
    return data ?? error.issues[0].message;
};

test.each([
    '1990-03-14',
    '1990/3/14',
    '1990-Mar-14',
    '03/14/1990',
    ' 3/14/1990 ',
    '3-14-1990',
    '3–14–1990',
    '3 14 1990',
    '14.03.1990',
    '03141990',
    '14031990',
    '19900314',
    'March 14, 1990',
    'MARCH 14TH 1990',
    'mar. 14,1990',
    'March\u00a014,\u202f1990\n',
    '\u200e3/\u200e14/\u200e1990',
    '14-Mar-1990',
    '14mar1990',
    'the 14th of March 1990',
    '14 de marzo de 1990',
    '０３／１４／１９９０',
])('%j is 14 March 1990', (text) => expect(read(text)).toBe('1990-03-14'));

test.each([
    ['5/5/1990', '1990-05-05'],
    ['4 March 1990', '1990-03-04'],
    ['1990-03-04', '1990-03-04'],
    ['Sept 1st, 1990', '1990-09-01'],
    ['1º de enero del 2000', '2000-01-01'],
    ['2/29/2000', '2000-02-29'],
    ['03/04/1990', 'dateAmbiguous'],
    ['03041990', 'dateAmbiguous'],
    ['2/29/1900', 'dateImpossible'],
    ['2/29/2001', 'dateImpossible'],
    ['April 31, 1990', 'dateImpossible'],
    ['13/13/1990', 'dateImpossible'],
    ['0/14/1990', 'dateImpossible'],
    ['3/14/1090', 'dateImpossible'],
    ['3/14/90', 'dateYear'],
    ['14-Mar-90', 'dateYear'],
    ['031490', 'dateYear'],
    ['3141990', 'dateUnread'],
    ['32946', 'dateUnread'],
    ['March 1990', 'dateUnread'],
    ['ma 14 1990', 'dateUnread'],
    ['3/14/19900', 'dateUnread'],
    ['  ', 'required'],
])('%j gives %s', (text, expected) => expect(read(text)).toBe(expected));

test('however a real date is written, it is among the readings, and alone once its month is named', () => {
    const dates = fc.date({ min: new Date('1900-01-01'), max: new Date('2030-01-01'), noInvalidDate: true });
    const spellings = (options) =>
        ['en-US', 'en-GB', 'es-US', 'es-ES'].map(
            (locale) => new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }),
        );
    const numeric = spellings({});
    const named = [...spellings({ dateStyle: 'long' }), ...spellings({ dateStyle: 'medium' })];

    const isReadRightly = (date) => {
        const expected = date.toISOString().slice(0, 10);
        for (const spelling of numeric) expect(readingsOf(spelling.format(date))).toContain(expected);
        for (const spelling of named) expect(readingsOf(spelling.format(date))).toEqual([expected]);
    };
    fc.assert(fc.property(dates, isReadRightly), { seed: 1, numRuns: 300 });
});
