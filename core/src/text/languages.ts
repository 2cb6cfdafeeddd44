export const LANGUAGES = ['en', 'es'] as const;

export type TLanguage = (typeof LANGUAGES)[number];

/** The same keys in every language. */
export type TTranslations<TKey extends string> = Record<TLanguage, Record<TKey, string>>;

export function localeOf(language: TLanguage): string {
    return `${language}-US`;
}
