import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormat, type IFormat } from '@/i18n/format';

import { useUser } from './useUser';

/** Formats in the profile's language, and in its zone unless another is given. */
export function useFormat(zone?: string): IFormat {
    const { t } = useTranslation();
    const { language, timeZone } = useUser();
    return useMemo(() => createFormat(language, zone ?? timeZone, t), [language, zone, timeZone, t]);
}
