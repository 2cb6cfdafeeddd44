import fc from 'fast-check';

const asCursor = (key: unknown): string => Buffer.from(JSON.stringify(key)).toString('base64url');

/** PostgreSQL refuses these in text and JSON, so every text field is tried with each. */
export const UNSTORABLE_TEXT = ['a\u0000b', 'a\ud800b'];

const oddText = fc.oneof(
    fc.constantFrom('', ' ', '%', '\\', "O'Brien; --", '{{name}} $t(x)', '<b>', 'a\r\nb', '__proto__', 'constructor'),
    fc.constantFrom('0000-00-00', '2027-02-30', '2000-01-01', '2199-12-31', '2027-03-14'),
    fc.constantFrom('2000-01-01T00:00:00+23:59', '2199-12-31T23:59:59.999999999-23:59', '2027-02-08T14:00:00.001Z'),
    fc
        .constantFrom([1e30], [-1], [2 ** 53 - 1, 'x'], [2 ** 53 - 1, '00000000-0000-0000-0000-000000000000'], {}, null)
        .map(asCursor),
    fc.constantFrom(200, 2000, 5000).map((length) => 'é'.repeat(length)),
    fc.uuid(),
    fc.string({ unit: 'binary' }),
);

const oddNumber = fc.oneof(
    fc.constantFrom(0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308),
    fc.integer({ min: -2, max: 1500 }),
);

/** Mostly of the type that the field takes, since those get past validation and reach the handler. */
export function oddValueFor(type: unknown, valid: unknown): fc.Arbitrary<unknown> {
    const anything = fc.oneof(fc.constantFrom(undefined, null, true, [], {}), fc.jsonValue(), oddText, oddNumber);
    const mostly = (arbitrary: fc.Arbitrary<unknown>): fc.Arbitrary<unknown> =>
        fc.oneof({ arbitrary, weight: 3 }, anything);

    if (type === 'string') return mostly(oddText);
    if (type === 'integer' || type === 'number') return mostly(oddNumber);
    if (Array.isArray(valid))
        return mostly(fc.constantFrom(0, 2, 600).map((times) => Array<unknown>(times).fill(valid[0])));
    return anything;
}

export const oddHeader = fc.oneof(
    fc.constantFrom(
        '',
        '*',
        'es;q=x',
        'application/json; charset=utf-7',
        'multipart/form-data',
        'gzip',
        'x'.repeat(4000),
    ),
    fc.string(),
);
