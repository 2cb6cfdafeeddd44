import type { TAppointment } from '@leeward/core/scheduling/schemas';
import type { ReactElement } from 'react';

import { AppointmentPage } from '@/components/appointments/AppointmentPage';
import { useAppointmentClock } from '@/hooks/appointments/useAppointmentClock';
import type { TScreenProps } from '@/navigation/types';

import { RatingClosed } from './RatingClosed';
import { RatingForm } from './RatingForm';

function Rating({ appointment }: { appointment: TAppointment }): ReactElement {
    const { now, can } = useAppointmentClock(appointment);
    return can('rate') ? (
        <RatingForm appointment={appointment} />
    ) : (
        <RatingClosed appointment={appointment} now={now} />
    );
}

export function RateSessionScreen({ route }: TScreenProps<'RateSession'>): ReactElement {
    return <AppointmentPage id={route.params.id} title="rating.title" content={Rating} />;
}
