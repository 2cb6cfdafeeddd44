import type { TAppointment } from '@leeward/core/scheduling/schemas';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '@/components/app';
import { QueryView } from '@/components/feedback';
import { useAppointment } from '@/hooks/appointments/useAppointments';
import type { TTextKey } from '@/i18n/types';

interface IAppointmentPageProps {
    id: string;
    title: TTextKey;
    content: ComponentType<{ appointment: TAppointment }>;
}

/** A screen about one appointment, with its loading, error and offline states. */
export function AppointmentPage({ id, title, content: Content }: IAppointmentPageProps): ReactElement {
    const { t } = useTranslation();
    const query = useAppointment(id);
    return (
        <AppScreen title={t(title)} onRefresh={query.refetch} offlineMessage={t('appointments.offline')}>
            <QueryView query={query} errorMessage={query.error?.message}>
                {(appointment) => <Content key={id} appointment={appointment} />}
            </QueryView>
        </AppScreen>
    );
}
