import type { TAppointment } from '@leeward/core/scheduling/schemas';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, RowGroup } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Draws nothing until a time that the client was waiting for has opened. */
export function EarlierTimeBanner({ appointment }: { appointment: TAppointment }): ReactElement | null {
    const { t } = useTranslation();
    const format = useFormat();
    const navigation = useAppNavigation();
    const isOffline = useIsOffline();
    const to = appointment.earlierAlert?.startAt;
    if (!to) return null;

    return (
        <RowGroup tone="accent">
            <ListRow
                leading={<IconTile icon={BellRing} tone="accent-solid" />}
                title={t('booking.earlier.opened')}
                subtitle={t('booking.earlier.question', {
                    from: format.monthDay(appointment.startAt),
                    to: format.dayAndTime(to),
                })}
                subtitleTone="accent"
                isDisabled={isOffline}
                onPress={() => navigation.navigate('Reschedule', { id: appointment.id, to })}
                className="py-3.5"
            />
        </RowGroup>
    );
}
