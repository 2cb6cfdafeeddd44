import { HOUR } from '@leeward/core/time/units';
import { push } from '@ports/push';
import { useEffect } from 'react';

import { useAppointments } from '@/hooks/appointments/useAppointments';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useUser';
import { remindersFor } from '@/services/notifications/reminders';

/** Writes the device's reminders afresh whenever the appointments have been fetched. */
export function useReminders(): void {
    const { role, notifications } = useUser();
    const format = useFormat();
    const today = format.dateOf(useNow({ every: HOUR }));
    // A client's whole calendar is already fetched for Home. A provider's would be large.
    const { data: appointments, dataUpdatedAt } = useAppointments(role === 'client' ? {} : { from: today });

    useEffect(() => {
        if (!notifications.reminders) void push.schedule([]);
        else if (appointments) void push.schedule(remindersFor(appointments, role, format));
    }, [appointments, dataUpdatedAt, notifications.reminders, role, format]);
}
