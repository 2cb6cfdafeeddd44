import type { TAssessmentResult } from '@leeward/core/assessments/schemas';
import type { TAppointment } from '@leeward/core/scheduling/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { useUser } from '@/hooks/useUser';
import { appointmentReminders, questionnaireReminders, scheduleReminders } from '@/services/notifications/reminders';

/** Writes the device's reminders afresh whenever the appointments have been fetched, or a client's results change. */
export function useReminders(
    { data: appointments, dataUpdatedAt }: UseQueryResult<TAppointment[]>,
    results?: TAssessmentResult[],
): void {
    const user = useUser();
    const format = useFormat();

    useEffect(() => {
        const { role, provider, notifications: wanted } = user;
        // Until the appointments are known, the reminders of the last run stand.
        if (wanted.reminders && !appointments) return;
        void scheduleReminders([
            ...(wanted.reminders && appointments ? appointmentReminders(appointments, role, format) : []),
            ...(wanted.questionnaires && provider && results ? questionnaireReminders(results, format) : []),
        ]);
    }, [appointments, dataUpdatedAt, results, user, format]);
}
