import type { ParseKeys } from 'i18next';

/** The keys of an English catalogue with any wording, so that a missing translation is a type error. */
export type TTranslation<TEnglish> = {
    [TKey in keyof TEnglish]: TEnglish[TKey] extends string ? string : TTranslation<TEnglish[TKey]>;
};

export type TTextKey = ParseKeys;
