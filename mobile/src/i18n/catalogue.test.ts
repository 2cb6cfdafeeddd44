import * as en from './en';
import * as es from './es';

const entries = (catalogue, prefix = '') =>
    Object.entries(catalogue).flatMap(([key, value]) =>
        typeof value === 'string' ? [[prefix + key, value]] : entries(value, `${prefix}${key}.`),
    );

// A plural may spell its count out ("one message"), so that placeholder is free to differ.
const placeholders = (text) => [...new Set(text.match(/(?<=\{\{\s*)(?!count\b)\w+/g))].sort();

const placeholdersByKey = (catalogue) =>
    Object.fromEntries(entries(catalogue).map(([key, text]) => [key, placeholders(text)]));

test('every Spanish text is given the same values as its English one', () => {
    expect(placeholdersByKey(es)).toEqual(placeholdersByKey(en));
});
