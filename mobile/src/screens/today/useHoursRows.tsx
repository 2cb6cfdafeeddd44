import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '@/components/ui';
import { useHours } from '@/hooks/hours/useHours';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** A provider with no hours cannot be booked, and would never find out why. */
export function useHoursRows(): ReactElement[] {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const { data: hours } = useHours();
    if (!hours || hours.blocks.length > 0 || hours.exceptions.some(({ unavailable }) => !unavailable)) return [];

    return [
        <ListRow
            key="hours"
            title={t('today.noHours')}
            subtitle={t('today.noHoursBody')}
            leading={<IconTile icon={Clock} />}
            onPress={() => navigation.navigate('Tabs', { screen: 'Hours' })}
        />,
    ];
}
