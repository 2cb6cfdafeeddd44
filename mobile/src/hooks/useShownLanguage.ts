import { useTranslation } from 'react-i18next';

import type { TLanguage } from '@/i18n';

/** The language on screen. Until one is chosen, the profile's is only that of whichever phone was opened last. */
export function useShownLanguage(): TLanguage {
    return useTranslation().i18n.language as TLanguage;
}
