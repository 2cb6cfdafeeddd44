import { expect, test } from 'vitest';

import { typedAddress } from './typedAddress';

test.each([
    [' Sam@Example.COM ', { email: 'sam@example.com' }],
    ['2125550142@example.com', { email: '2125550142@example.com' }],
    ['(212) 555-0142', { phone: '+12125550142' }],
])('one field reads %j as %j', (typed, address) => {
    expect(typedAddress().parse(typed)).toEqual(address);
});

test.each([
    ['sam@example', undefined, 'email'],
    ['555-0142', undefined, 'phone'],
    ['sam', undefined, 'address'],
    ['', undefined, 'address'],
    ['(212) 555-0142', 'email', 'email'],
])('%j, where the kind is %s, gets the complaint for %s', (typed, kind, complaint) => {
    expect(
        typedAddress(kind)
            .safeParse(typed)
            .error.issues.map(({ message }) => message),
    ).toEqual([complaint]);
});
