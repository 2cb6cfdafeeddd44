import type { TAppointment } from '@leeward/core/scheduling/schemas';
import type { ReactElement } from 'react';

import { AppointmentSummary } from '@/components/appointments';
import { AppointmentPage } from '@/components/appointments/AppointmentPage';
import { JoinButton } from '@/components/video/JoinButton';
import type { TScreenProps } from '@/navigation/types';
import { ChartButton } from '@/screens/clients/ChartButton';

import { AppointmentActivity } from './AppointmentActivity';
import { PendingProposal } from './PendingProposal';
import { ProviderActions } from './ProviderActions';

function Appointment({ appointment }: { appointment: TAppointment }): ReactElement {
    return (
        <>
            <AppointmentSummary appointment={appointment} accessory={<ChartButton clientId={appointment.clientId} />}>
                <JoinButton appointment={appointment} />
            </AppointmentSummary>
            <PendingProposal appointment={appointment} />
            <ProviderActions appointment={appointment} />
            <AppointmentActivity appointment={appointment} />
        </>
    );
}

export function ProviderAppointmentScreen({ route }: TScreenProps<'Appointment'>): ReactElement {
    return <AppointmentPage id={route.params.id} title="appointments.title" content={Appointment} />;
}
