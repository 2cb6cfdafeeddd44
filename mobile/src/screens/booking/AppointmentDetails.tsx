import type { TAppointment } from '@leeward/core/scheduling/schemas';
import type { ReactElement } from 'react';

import { History } from '@/components/appointments';
import { QueryView } from '@/components/feedback';
import { useActivity } from '@/hooks/appointments/useAppointments';

export function AppointmentDetails({ appointment }: { appointment: TAppointment }): ReactElement {
    const activity = useActivity(appointment.id);
    return (
        <QueryView query={activity}>
            {({ history }) => <History appointment={appointment} entries={history} />}
        </QueryView>
    );
}
