import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '@/components/app';
import { AppointmentCalendar } from '@/components/appointments';
import { ScreenTitle } from '@/components/shell';
import { Hint } from '@/components/ui';
import { useAppointments, useNearbyAppointments, useRefreshAppointments } from '@/hooks/appointments/useAppointments';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { monthRange } from '@/i18n/calendarDates';
import { capitalized } from '@/i18n/format';

/** A provider's calendar is long, so it is fetched a month at a time. */
function MonthByMonth(): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const now = useNow();
    const [month = format.dateOf(now), setMonth] = useState<string>();
    const query = useAppointments(monthRange(month));
    const nearby = useNearbyAppointments(month);

    return (
        <>
            <ScreenTitle
                title={t('appointments.calendar')}
                action={<Hint>{capitalized(format.zoneName(month))}</Hint>}
            />
            <AppointmentCalendar query={query} nearby={nearby} onMonthChange={setMonth} />
        </>
    );
}

export function ProviderCalendarScreen(): ReactElement {
    const { t } = useTranslation();
    const refresh = useRefreshAppointments();
    return (
        <AppScreen onRefresh={refresh} offlineMessage={t('appointments.offline')}>
            <MonthByMonth />
        </AppScreen>
    );
}
