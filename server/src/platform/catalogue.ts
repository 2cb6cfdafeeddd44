import { LANGUAGES, localeOf, type TLanguage } from '@leeward/core/text/languages';
import { createInstance } from 'i18next';

export type TTextValues = Record<string, string | number>;
type TCatalogue<TKey extends string> = (language: TLanguage, key: TKey, values?: TTextValues) => string;

/** A feature's sentences. English names the keys, and the compiler holds the other languages to them. */
export function createCatalogue<TKey extends string>(
    translations: { en: Record<TKey, string> } & Record<TLanguage, Record<NoInfer<TKey>, string>>,
): TCatalogue<TKey> {
    const i18n = createInstance();
    void i18n.init({
        initAsync: false,
        resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: translations[language] }])),
        // These sentences go into JSON and plain-text mail, never into HTML.
        interpolation: { escapeValue: false },
    });
    return (language, key: string, values) => i18n.t(key, { lng: localeOf(language), replace: values });
}
