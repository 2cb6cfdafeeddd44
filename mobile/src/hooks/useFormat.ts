import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { TLanguage } from '@/i18n';
import { createFormat, type IFormat } from '@/i18n/format';

import { useUser } from './useUser';

/** Formats in the app's language, and in the profile's zone unless another is given. */
export function useFormat(zone?: string): IFormat {
    const { t, i18n } = useTranslation();
    const language = i18n.language as TLanguage;
    const { timeZone } = useUser();
    return useMemo(() => createFormat(language, zone ?? timeZone, t), [language, zone, timeZone, t]);
}
