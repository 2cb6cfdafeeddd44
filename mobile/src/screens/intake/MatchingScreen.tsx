import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Compass from 'lucide-react-native/icons/compass';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SaveNumberButton } from '@/components/account/SaveNumberButton';
import { AppScreen } from '@/components/app';
import { useSessionWords } from '@/components/appointments';
import { MatchingScene } from '@/components/shell';
import { Chip, Hint, IconTile, ListRow, RowGroup, Text } from '@/components/ui';
import { useIntake } from '@/hooks/intake/useIntake';
import { useIntakeDraft } from '@/hooks/intake/useIntakeDraft';
import { useStateName } from '@/hooks/intake/useStateName';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useUser';

/** It gives way to Home by itself, when the server says that a provider was assigned. */
export function MatchingScreen(): ReactElement {
    const { t } = useTranslation();
    const name = useSessionWords().firstName(useUser());
    const { state, submittedAt } = useIntake().data ?? {};
    const stateName = useStateName();
    const format = useFormat();
    const now = useNow();

    const { draft, changeDraft } = useIntakeDraft();
    useEffect(() => {
        if (draft && !draft.isAwaitingProvider) changeDraft(() => ({ isAwaitingProvider: true }));
    }, [draft, changeDraft]);

    return (
        <AppScreen className="gap-5 pt-5">
            <View className="items-center gap-2">
                <MatchingScene />
                <Text variant="title" className="mt-3 max-w-xs text-center">
                    {t('matching.title')}
                </Text>
                <Text tone="muted" className="px-2 text-center">
                    {t('matching.thanks', { name })}
                </Text>
            </View>
            <RowGroup>
                <ListRow
                    leading={<IconTile icon={Check} tone="success" isRound />}
                    title={t('matching.sent')}
                    subtitle={submittedAt && format.relativeDayAndTime(submittedAt, now)}
                />
                <ListRow
                    leading={<IconTile icon={Compass} tone="accent-solid" isRound />}
                    title={t('matching.name')}
                    subtitle={state && t('matching.finding', { state: stateName(state) })}
                    aside={<Chip label={t('matching.now')} tone="accent" />}
                />
                <ListRow
                    leading={<IconTile icon={CalendarPlus} tone="neutral" isRound />}
                    title={t('matching.book')}
                    subtitle={t('matching.bookDetail')}
                />
            </RowGroup>
            <View className="mt-auto gap-2.5">
                <SaveNumberButton />
                <Hint isCentered>{t('matching.whySave')}</Hint>
            </View>
        </AppScreen>
    );
}
