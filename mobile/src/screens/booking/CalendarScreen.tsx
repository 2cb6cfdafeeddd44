import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '@/components/app';
import { AppointmentCalendar } from '@/components/appointments';
import { ScreenTitle } from '@/components/shell';
import { useAppointments } from '@/hooks/appointments/useAppointments';

export function CalendarScreen(): ReactElement {
    const { t } = useTranslation();
    const appointments = useAppointments();
    return (
        <AppScreen onRefresh={appointments.refetch} offlineMessage={t('appointments.offline')}>
            <ScreenTitle title={t('appointments.calendar')} />
            <AppointmentCalendar query={appointments} />
        </AppScreen>
    );
}
