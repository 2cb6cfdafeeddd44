import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentList } from '@/components/appointments';
import { EmptyState, QueryView } from '@/components/feedback';
import { SectionLabel } from '@/components/ui';
import { comingOf } from '@/hooks/appointments/coming';
import { useAppointments } from '@/hooks/appointments/useAppointments';
import { useNow } from '@/hooks/useNow';

export function SessionsSection({ clientId }: { clientId: string }): ReactElement {
    const { t } = useTranslation();
    const query = useAppointments({ clientId });
    const { data: all = [] } = query;
    const coming = comingOf(all, useNow());
    const groups = [
        { label: t('clients.coming'), appointments: coming },
        { label: t('clients.past'), appointments: all.filter((each) => !coming.includes(each)).reverse() },
    ].filter(({ appointments }) => appointments.length > 0);

    return (
        <QueryView
            query={query}
            isEmpty={() => all.length === 0}
            empty={
                <EmptyState
                    isCompact
                    icon={CalendarDays}
                    title={t('clients.noSessions')}
                    body={t('clients.noSessionsBody')}
                />
            }
        >
            {() =>
                groups.map(({ label, appointments }) => (
                    <Fragment key={label}>
                        <SectionLabel>{label}</SectionLabel>
                        <AppointmentList appointments={appointments} hasDate />
                    </Fragment>
                ))
            }
        </QueryView>
    );
}
