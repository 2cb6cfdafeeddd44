import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '@/components/app';
import { AppointmentCalendar } from '@/components/appointments';
import { ScreenTitle } from '@/components/shell';
import { Hint } from '@/components/ui';
import { useAppointments } from '@/hooks/appointments/useAppointments';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { firstOfMonth, monthRange } from '@/i18n/calendarDates';

/** A provider's calendar is long, so it is fetched a month at a time, and one ahead in each direction. */
export function ProviderCalendarScreen(): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const now = useNow();
    const [month = format.dateOf(now), setMonth] = useState<string>();
    const query = useAppointments(monthRange(month));
    const before = useAppointments(monthRange(firstOfMonth(month, -1))).data;
    const after = useAppointments(monthRange(firstOfMonth(month, 1))).data;
    const nearby = useMemo(() => [...(before ?? []), ...(after ?? [])], [before, after]);

    return (
        <AppScreen onRefresh={query.refetch} offlineMessage={t('appointments.offline')}>
            <ScreenTitle title={t('appointments.calendar')} action={<Hint>{format.zoneName(month)}</Hint>} />
            <AppointmentCalendar query={query} nearby={nearby} onMonthChange={setMonth} />
        </AppScreen>
    );
}
