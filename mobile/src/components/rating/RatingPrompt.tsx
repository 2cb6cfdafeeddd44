import type { TAppointment } from '@leeward/core/scheduling/schemas';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionWords } from '@/components/appointments';
import { Button, IconTile, ListRow, RowGroup } from '@/components/ui';
import { useAppointmentClock } from '@/hooks/appointments/useAppointmentClock';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function RatingRow({ appointment }: { appointment: TAppointment }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const navigation = useAppNavigation();
    const name = useSessionWords().firstName(appointment.provider);
    const now = useNow();

    const rate = (): void => navigation.navigate('RateSession', { id: appointment.id });
    const button = <Button variant="soft" size="sm" label={t('rating.rate')} onPress={rate} />;
    return (
        <ListRow
            title={t('rating.question')}
            subtitle={t('rating.session', { day: format.relativeDay(appointment.startAt, now), name })}
            leading={<IconTile icon={Star} tone="warning" />}
            aside={button}
        />
    );
}

/** Draws nothing unless the session can be rated. */
export function RatingPrompt({ appointment }: { appointment: TAppointment }): ReactElement | null {
    if (!useAppointmentClock(appointment).can('rate')) return null;
    return (
        <RowGroup>
            <RatingRow appointment={appointment} />
        </RowGroup>
    );
}
