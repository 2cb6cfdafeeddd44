import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SaveNumberButton } from '@/components/account/SaveNumberButton';
import { type IOption, RowGroup, SectionLabel } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { usePreference } from '@/hooks/usePreference';
import { useUpdateProfile } from '@/hooks/useUpdateProfile';
import { useUser } from '@/hooks/useUser';
import { phoneLanguage, type TLanguage } from '@/i18n';
import { APPEARANCES } from '@/stores/preferenceStore';
import { toast } from '@/stores/toastStore';

import { OptionRow } from './OptionRow';
import { TimeZoneRow } from './TimeZoneRow';

/** Each in its own words, so that someone lost in the wrong one can find theirs. */
const LANGUAGE_OPTIONS: IOption<TLanguage>[] = [
    { value: 'en', label: 'English' },
    { value: 'es', label: 'Español' },
];

function AppearanceRow(): ReactElement {
    const { t } = useTranslation();
    const [appearance, setAppearance] = usePreference('appearance');
    const options = APPEARANCES.map((value) => ({ value, label: t(`profile.appearances.${value}`) }));
    return (
        <OptionRow
            icon={Moon}
            title={t('profile.appearance')}
            options={options}
            value={appearance}
            onChange={setAppearance}
        />
    );
}

function LanguageRow(): ReactElement {
    const { t } = useTranslation();
    const { language, isLanguageChosen } = useUser();
    const isOffline = useIsOffline();
    const update = useUpdateProfile();

    return (
        <OptionRow<TLanguage | 'system'>
            icon={Languages}
            title={t('profile.language')}
            options={[{ value: 'system', label: t('profile.automaticLanguage') }, ...LANGUAGE_OPTIONS]}
            value={isLanguageChosen ? language : 'system'}
            isDisabled={isOffline}
            onChange={(chosen) =>
                update.mutate(
                    { language: chosen === 'system' ? null : chosen, phoneLanguage: phoneLanguage() },
                    { onError: ({ message }) => toast.error(message) },
                )
            }
        />
    );
}

export function PreferenceRows(): ReactElement {
    const { t } = useTranslation();
    return (
        <>
            <SectionLabel>{t('profile.preferences')}</SectionLabel>
            <RowGroup>
                <AppearanceRow />
                <LanguageRow />
                <TimeZoneRow />
                <SaveNumberButton isRow />
            </RowGroup>
        </>
    );
}
