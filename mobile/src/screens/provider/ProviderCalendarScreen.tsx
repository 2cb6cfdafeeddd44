import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '@/components/app';
import { AppointmentCalendar } from '@/components/appointments';
import { ScreenTitle } from '@/components/shell';
import { Hint } from '@/components/ui';
import { useAppointments } from '@/hooks/appointments/useAppointments';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { monthRange } from '@/i18n/calendarDates';

/** A provider's calendar is long, so it is fetched a month at a time. */
export function ProviderCalendarScreen(): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const now = useNow();
    const [month, setMonth] = useState(format.dateOf(now));
    const query = useAppointments(monthRange(month));

    return (
        <AppScreen onRefresh={query.refetch} offlineMessage={t('appointments.offline')}>
            <ScreenTitle title={t('appointments.calendar')} action={<Hint>{format.zoneName(month)}</Hint>} />
            <AppointmentCalendar query={query} onMonthChange={setMonth} />
        </AppScreen>
    );
}
