import { cardValidOn, slashExpiry, spaceCardNumber } from './cardEntry';

const read = (changes) =>
    cardValidOn('2027-01-31').safeParse({ number: '4242424242424242', expiry: '12/30', cvc: '123', ...changes });
const keyByKey = (keys, tidy) => Array.from(keys).reduce((shown, key) => tidy(shown + key), '');

it.each(['4242 4242 4242 4242', ' 4242-4242-4242-4242\n'])('reads the number %j', (number) => {
    expect(read({ number }).data.number).toBe('4242424242424242');
});

it.each(['03/31', '3/31', '0331', '331', '03 / 31', '3-2031', '032031', ' 03.31 '])(
    'reads the expiry %j, pasted or typed',
    (expiry) => {
        const march = { expMonth: 3, expYear: 2031 };
        expect(read({ expiry }).data.expiry).toEqual(march);
        expect(read({ expiry: keyByKey(expiry, slashExpiry) }).data.expiry).toEqual(march);
    },
);

it('takes a card on the last day of its month', () => {
    expect(read({ expiry: '01/27' }).success).toBe(true);
});

it.each([
    [{ number: '' }, 'cardNumber'],
    [{ number: '4242 4242 4242 4224' }, 'cardNumber'],
    [{ number: '4242 4242 4242 424x' }, 'cardNumber'],
    [{ number: '4242' }, 'cardNumber'],
    [{ expiry: '' }, 'cardExpiry'],
    [{ expiry: '13/30' }, 'cardExpiry'],
    [{ expiry: '12/3' }, 'cardExpiry'],
    [{ expiry: '12/26' }, 'cardExpired'],
    [{ cvc: '12' }, 'cardCode'],
])('refuses %j with %s', (changes, message) => {
    expect(read(changes).error.issues.map((issue) => issue.message)).toEqual([message]);
});

it('groups digits as they are printed on the card', () => {
    expect(keyByKey('4242424242424242', spaceCardNumber)).toBe('4242 4242 4242 4242');
    expect(keyByKey('378282246310005', spaceCardNumber)).toBe('3782 822463 10005');
    expect(['1230', '130', '930'].map((keys) => keyByKey(keys, slashExpiry))).toEqual(['12/30', '01/30', '09/30']);
});
