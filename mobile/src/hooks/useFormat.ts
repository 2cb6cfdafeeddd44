import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormat, type IFormat } from '@/i18n/format';

import { useShownLanguage } from './useShownLanguage';
import { useUser } from './useUser';

/** Formats in the app's language, and in the profile's zone unless another is given. */
export function useFormat(zone?: string): IFormat {
    const { t } = useTranslation();
    const language = useShownLanguage();
    const { timeZone } = useUser();
    return useMemo(() => createFormat(language, zone ?? timeZone, t), [language, zone, timeZone, t]);
}
