import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '@/components/app';
import { AppointmentCalendar } from '@/components/appointments';
import { ScreenTitle } from '@/components/shell';
import { Button } from '@/components/ui';
import { useAppointments } from '@/hooks/appointments/useAppointments';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function CalendarScreen(): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const appointments = useAppointments();
    const isOffline = useIsOffline();

    const title = (date: string): ReactElement => (
        <ScreenTitle
            title={t('appointments.calendar')}
            action={
                <Button
                    label={t('booking.book.short')}
                    icon={Plus}
                    size="sm"
                    isDisabled={isOffline}
                    onPress={() => navigation.navigate('Book', { date })}
                />
            }
        />
    );

    return (
        <AppScreen onRefresh={appointments.refetch} offlineMessage={t('appointments.offline')}>
            <AppointmentCalendar query={appointments} header={title} />
        </AppScreen>
    );
}
