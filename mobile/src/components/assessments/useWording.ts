import type { TInstrument } from '@leeward/core/assessments/instruments';
import { type IWording, wordingOf } from '@leeward/core/assessments/wording';
import { useTranslation } from 'react-i18next';

import { useShownLanguage } from '@/hooks/useShownLanguage';
import { useUser } from '@/hooks/useUser';

/** In the reader's language. `label` is what they call it: "Mood" for a client, "PHQ-9" for a provider. */
export function useWording(): (instrument: TInstrument) => IWording & { label: string } {
    const { t } = useTranslation();
    const { role } = useUser();
    const language = useShownLanguage();
    return (instrument) => {
        const wording = wordingOf(instrument, language);
        return { ...wording, label: role === 'provider' ? wording.code : t(`assessments.topics.${instrument}`) };
    };
}
