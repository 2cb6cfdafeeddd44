import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';
import * as es from './es';
import { setPageLanguage } from './pageLanguage';
import type { TTranslation } from './types';

const resources = {
    en: { translation: { ...en } },
    es: { translation: { ...es } satisfies TTranslation<typeof en> },
};

export type TLanguage = keyof typeof resources;

/** The first of the phone's preferred languages that Leeward speaks. */
export function phoneLanguage(): TLanguage {
    const preferred = getLocales().map(({ languageCode }) => languageCode ?? '');
    return preferred.find((code): code is TLanguage => code in resources) ?? 'en';
}

/** The phone's language, until the user has chosen one. */
export function languageOf(user: { language: TLanguage; isLanguageChosen: boolean }): TLanguage {
    return user.isLanguageChosen ? user.language : phoneLanguage();
}

export const i18n = createInstance();

i18n.on('languageChanged', setPageLanguage);

void i18n.use(initReactI18next).init({
    resources,
    lng: phoneLanguage(),
    fallbackLng: 'en',
    initAsync: false,
    // React never reads text as markup.
    interpolation: { escapeValue: false },
});
