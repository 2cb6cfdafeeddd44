import type { TAppointment } from '@leeward/core/scheduling/schemas';
import { isOpen } from '@leeward/core/scheduling/states';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationOffer } from '@/components/account/NotificationOffer';
import { AppScreen } from '@/components/app';
import { AppointmentSummary } from '@/components/appointments';
import { QueryView } from '@/components/feedback';
import { MessageButton } from '@/components/messages/MessageButton';
import { ProposalBanner } from '@/components/proposals/ProposalBanner';
import { RatingPrompt } from '@/components/rating/RatingPrompt';
import { JoinButton } from '@/components/video/JoinButton';
import { useAppointment } from '@/hooks/appointments/useAppointments';
import type { TScreenProps } from '@/navigation/types';

import { AppointmentDetails } from './AppointmentDetails';

function Appointment({ appointment }: { appointment: TAppointment }): ReactElement {
    return (
        <>
            <AppointmentSummary appointment={appointment} accessory={<MessageButton to={appointment.provider} />}>
                <JoinButton appointment={appointment} />
            </AppointmentSummary>
            <ProposalBanner appointment={appointment} />
            <RatingPrompt appointment={appointment} />
            {isOpen(appointment) && <NotificationOffer />}
            <AppointmentDetails appointment={appointment} />
        </>
    );
}

export function AppointmentScreen({ route }: TScreenProps<'Appointment'>): ReactElement {
    const { t } = useTranslation();
    const query = useAppointment(route.params.id);
    return (
        <AppScreen title={t('appointments.title')} onRefresh={query.refetch} offlineMessage={t('appointments.offline')}>
            <QueryView query={query} errorMessage={query.error?.message}>
                {(appointment) => <Appointment key={appointment.id} appointment={appointment} />}
            </QueryView>
        </AppScreen>
    );
}
