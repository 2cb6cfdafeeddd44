import { readFileSync } from 'node:fs';

import { createCatalogue } from '@leeward/server/platform/catalogue';
import { describe, expect, test, vi } from 'vitest';

import { sourceFiles, unusedKeys } from './usage';
import * as en from '../../mobile/src/i18n/en';
import * as es from '../../mobile/src/i18n/es';

vi.mock('@leeward/server/platform/catalogue', { spy: true });

const appFiles = sourceFiles(['mobile/src', 'mobile/adapters', 'core/src'], ['mobile/src/i18n/{en,es}/**']);
const serverFiles = sourceFiles(['server/src', 'core/src']);
for (const file of serverFiles) if (readFileSync(file, 'utf8').includes('createCatalogue')) await import(file);
const serverCatalogues = vi.mocked(createCatalogue).mock.calls.map(([translations]) => translations);

const entries = (texts, prefix = '') =>
    Object.entries(texts).flatMap(([key, value]) =>
        typeof value === 'string' ? [[prefix + key, value]] : entries(value, `${prefix}${key}.`),
    );

// A plural may spell its count out ("one message"), so that placeholder is free to differ.
const placeholders = (text) => [...new Set(text.match(/(?<=\{\{\s*)(?!count\b)\w+/g))].sort();

describe.for([
    { name: 'app', catalogues: [{ en, es }], files: appFiles },
    { name: 'server', catalogues: serverCatalogues, files: serverFiles },
])('the texts of the $name', ({ catalogues, files }) => {
    const [english, spanish] = ['en', 'es'].map((language) => catalogues.flatMap((each) => entries(each[language])));

    test('are all translated, and take the same values in both languages', () => {
        const outline = (texts) => texts.map(([key, text]) => [key, ...placeholders(text)].join(' ')).sort();
        expect(english).not.toEqual([]);
        expect(outline(spanish)).toEqual(outline(english));
    });

    test('are all used', () => {
        const keys = english.map(([key]) => key);
        expect(unusedKeys(keys, files)).toEqual([]);
    });

    test('have one kind of apostrophe', () => {
        expect([...english, ...spanish].filter(([, text]) => text.includes("'"))).toEqual([]);
    });
});

test('a stray key is found, even beneath a template', () => {
    const strays = ['home.neverShown', 'appointments.type.neverShown'];
    expect(unusedKeys(['home.title', 'appointments.type.therapy50', 'app.days_one', ...strays], appFiles)).toEqual(
        strays,
    );
});
