import type { TAppointment } from '@leeward/core/scheduling/schemas';
import { DAY, HOUR } from '@leeward/core/time/units';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui';
import { useAppointmentClock } from '@/hooks/appointments/useAppointmentClock';
import { useFormat } from '@/hooks/useFormat';

export function CountdownChip({ appointment }: { appointment: TAppointment }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const { now } = useAppointmentClock(appointment);
    const wait = Date.parse(appointment.startAt) - now;

    const label = (): string => {
        if (wait <= 0) return t('appointments.underWay');
        if (wait <= HOUR) return t('appointments.startsIn', { wait: format.countdown(wait) });
        const days = format.daysFrom(now, appointment.startAt);
        return t('appointments.in', { wait: format.countdown(wait < DAY ? wait : Math.max(days, 1) * DAY) });
    };

    return <Chip icon={Clock} tone="sun" label={label()} />;
}
