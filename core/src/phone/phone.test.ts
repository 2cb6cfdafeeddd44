import { expect, test } from 'vitest';

import { phone, spellPhone } from './phone';

test.each([
    ['(212) 555-0142', '+12125550142'],
    [' 212.555.0142 ', '+12125550142'],
    ['1-212-555-0142', '+12125550142'],
    ['+1 (212) 555‑0142', '+12125550142'],
    ['\u202a+1\u00a0212 555 0142\u202c', '+12125550142'],
    ['２１２５５５０１４２', '+12125550142'],
    ['tel:+1-212-555-0142', '+12125550142'],
    ['+44 (0)20 7946 0958', '+442079460958'],
    ['011 52 55 1234 5678', '+525512345678'],
])('%j is %s', (typed, number) => {
    expect(phone.parse(typed)).toBe(number);
});

test.each(['', '555-0142', '212 555 0142 x5', '012 555 0142', '+1 212 555 01', '+52 55 1234 5', '2'.repeat(41), 7])(
    '%j is refused once, as a phone number',
    (typed) => {
        expect(phone.safeParse(typed).error?.issues.map(({ message }) => message)).toEqual(['phone']);
    },
);

test('a US number is shown the US way, and any other as it is', () => {
    expect(['+12125550142', '+442079460958'].map(spellPhone)).toEqual(['(212) 555-0142', '+442079460958']);
});
