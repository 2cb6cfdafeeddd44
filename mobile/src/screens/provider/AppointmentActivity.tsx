import type { TAppointment } from '@leeward/core/scheduling/schemas';
import type { ReactElement } from 'react';

import { History } from '@/components/appointments';
import { QueryView } from '@/components/feedback';
import { RatingCard } from '@/components/rating/RatingCard';
import { useActivity } from '@/hooks/appointments/useAppointments';

export function AppointmentActivity({ appointment }: { appointment: TAppointment }): ReactElement {
    return (
        <QueryView query={useActivity(appointment.id)}>
            {({ rating, history }) => (
                <>
                    {rating && <RatingCard rating={rating} />}
                    <History appointment={appointment} entries={history} />
                </>
            )}
        </QueryView>
    );
}
