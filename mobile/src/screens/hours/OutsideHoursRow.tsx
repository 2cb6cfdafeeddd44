import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, RowGroup } from '@/components/ui';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function OutsideHoursRow({ count }: { count: number }): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    return (
        <RowGroup tone="warning">
            <ListRow
                title={t('hours.outside.count', { count })}
                subtitle={t('hours.outside.stillBooked', { count })}
                subtitleTone="warning"
                leading={<IconTile icon={TriangleAlert} tone="sun" />}
                onPress={() => navigation.navigate('OutsideHours')}
            />
        </RowGroup>
    );
}
