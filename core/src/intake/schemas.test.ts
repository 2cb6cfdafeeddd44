import { expect, test } from 'vitest';

import { ageFault } from './age';
import { personalDetailsSchema, reasonsSchema } from './schemas';

const read = (field, typed) => {
    const { data, error } = personalDetailsSchema.shape[field].safeParse(typed);
    return data ?? error.issues[0].message;
};

test.each([
    ['2009-01-07', '2027-01-06', 'underAge'],
    ['2009-01-07', '2027-01-07', null],
    ['2008-12-31', '2026-12-30', 'underAge'],
    ['2008-12-31', '2027-01-01', null],
    ['2008-02-29', '2026-02-28', 'underAge'],
    ['2008-02-29', '2026-03-01', null],
    ['2010-03-01', '2028-02-29', 'underAge'],
    ['2010-02-28', '2028-02-28', null],
    ['2027-01-02', '2027-01-07', 'birthYear'],
    ['2090-03-14', '2027-01-07', 'birthYear'],
    ['1901-03-14', '2027-01-07', 'birthYear'],
])('born on %s, on %s: %s', (born, today, expected) => expect(ageFault(born, today)).toBe(expected));

test.each([
    ['legalName', '  Sam\t Rivera\n', 'Sam Rivera'],
    ['legalName', '\u202aSam\u00a0Rivera\u202c', 'Sam Rivera'],
    ['legalName', 'Jose\u0301 de la O’Neil-Peña Jr.', 'José de la O’Neil-Peña Jr.'],
    ['legalName', '李', '李'],
    ['legalName', ' \u200b ', 'required'],
    ['legalName', '212 555 0142', 'personName'],
    ['legalName', 'Sam\0', 'oneLine'],
    ['legalName', 'a'.repeat(121), 'tooLong'],
    ['preferredName', '  ', ''],
    ['preferredName', undefined, ''],
    ['preferredName', ' sam ', 'sam'],
    ['state', ' ny ', 'NY'],
    ['state', 'ZZ', 'state'],
])('%s %j gives %j', (field, typed, expected) => expect(read(field, typed)).toBe(expected));

test('reasons are kept once each, in the order of the list', () => {
    expect(reasonsSchema.parse({ reasons: ['sleep', 'anxiety', 'sleep'] })).toEqual({
        reasons: ['anxiety', 'sleep'],
        reasonNote: '',
    });
});
