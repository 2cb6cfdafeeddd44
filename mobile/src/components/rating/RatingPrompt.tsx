import type { TAppointment } from '@leeward/core/scheduling/schemas';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionWords } from '@/components/appointments';
import { Button, IconTile, ListRow, RowGroup } from '@/components/ui';
import { useAppointmentClock } from '@/hooks/appointments/useAppointmentClock';
import { useFormat } from '@/hooks/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Draws nothing unless the session can be rated. */
export function RatingPrompt({ appointment }: { appointment: TAppointment }): ReactElement | null {
    const { t } = useTranslation();
    const format = useFormat();
    const navigation = useAppNavigation();
    const name = useSessionWords().firstName(appointment.provider);
    const { now, can } = useAppointmentClock(appointment);
    if (!can('rate')) return null;

    const rate = (): void => navigation.navigate('RateSession', { id: appointment.id });
    return (
        <RowGroup>
            <ListRow
                title={t('rating.question')}
                subtitle={t('rating.session', { day: format.relativeDay(appointment.startAt, now), name })}
                leading={<IconTile icon={Star} tone="warning" />}
                trailing={<Button variant="soft" size="sm" label={t('rating.rate')} onPress={rate} />}
                className="py-3.5"
            />
        </RowGroup>
    );
}
