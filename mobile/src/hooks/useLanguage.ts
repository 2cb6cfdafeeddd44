import { useLocales } from 'expo-localization';
import { useEffect } from 'react';

import { i18n, languageOf, phoneLanguage } from '@/i18n';
import { useSessionStore } from '@/stores/sessionStore';

/** Follows the phone's language, which Android and browsers change without restarting the app. */
export function useLanguage(): void {
    const locales = useLocales();

    useEffect(() => {
        const { user } = useSessionStore.getState();
        const language = user ? languageOf(user) : phoneLanguage();
        if (i18n.language !== language) void i18n.changeLanguage(language);
    }, [locales]);
}
