import type { TAppointment } from '@leeward/core/scheduling/schemas';
import type { ReactElement } from 'react';

import { AppointmentSummary } from '@/components/appointments';
import { AppointmentPage } from '@/components/appointments/AppointmentPage';
import { MessageButton } from '@/components/messages/MessageButton';
import { ProposalBanner } from '@/components/proposals/ProposalBanner';
import { RatingPrompt } from '@/components/rating/RatingPrompt';
import { JoinButton } from '@/components/video/JoinButton';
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
            <AppointmentDetails appointment={appointment} />
        </>
    );
}

export function AppointmentScreen({ route }: TScreenProps<'Appointment'>): ReactElement {
    return <AppointmentPage id={route.params.id} title="appointments.title" content={Appointment} />;
}
