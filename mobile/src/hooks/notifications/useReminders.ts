import type { TAppointment } from '@leeward/core/scheduling/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { useUser } from '@/hooks/useUser';
import { remindersFor } from '@/services/notifications/reminders';
import { push } from '@ports/push';

/** Writes the device's reminders afresh whenever the appointments have been fetched. */
export function useReminders({ data: appointments, dataUpdatedAt }: UseQueryResult<TAppointment[]>): void {
    const { role, notifications } = useUser();
    const format = useFormat();

    useEffect(() => {
        if (!notifications.reminders) void push.schedule([]);
        else if (appointments) void push.schedule(remindersFor(appointments, role, format));
    }, [appointments, dataUpdatedAt, notifications.reminders, role, format]);
}
