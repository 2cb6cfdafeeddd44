/** Anything can change while the app is closed, so each reminder says only what was last known. */

import type { TRole } from '@leeward/core/accounts/schemas';
import { latestOf } from '@leeward/core/assessments/history';
import { INSTRUMENTS, WAKING_HOURS } from '@leeward/core/assessments/instruments';
import type { TAssessmentResult } from '@leeward/core/assessments/schemas';
import { JOIN_LEAD, REMINDER_LEADS } from '@leeward/core/scheduling/policy';
import type { TAppointment } from '@leeward/core/scheduling/schemas';
import { isOpen } from '@leeward/core/scheduling/states';
import { DAY, HOUR } from '@leeward/core/time/units';

import { i18n } from '@/i18n';
import type { IFormat } from '@/i18n/format';
import type { INotification } from '@/ports/push';
import { serverNow, useClockStore } from '@/stores/clockStore';
import { push } from '@ports/push';

const LEADS = { client: Object.values(REMINDER_LEADS), provider: [JOIN_LEAD] };

/** iOS keeps 64 for an app, and drops the rest unasked. */
const MOST_REMINDERS = 60;

interface IPlannedReminder extends INotification {
    /** By the server's clock. */
    dueAt: number;
}

export function appointmentReminders(
    appointments: readonly TAppointment[],
    role: TRole,
    format: IFormat,
): IPlannedReminder[] {
    return appointments.filter(isOpen).flatMap(({ id, startAt }) =>
        LEADS[role].map((lead) => ({
            title: i18n.t('notifications.reminderTitle'),
            body: i18n.t('notifications.reminder', {
                time: `${format.dayAndTime(startAt)} ${format.zoneAbbreviation(startAt)}`,
            }),
            path: `appointments/${id}`,
            dueAt: Date.parse(startAt) - lead,
        })),
    );
}

function inWakingHours(instant: number, format: IFormat): number {
    const hour = format.hourOf(instant);
    return hour >= WAKING_HOURS.from && hour < WAKING_HOURS.until ? instant : inWakingHours(instant + HOUR, format);
}

/** Two questionnaires that were taken together share the second one's reminder. */
export function questionnaireReminders(results: readonly TAssessmentResult[], format: IFormat): IPlannedReminder[] {
    const dueTimes = INSTRUMENTS.flatMap((each) => latestOf(results, each) ?? [])
        .map(({ dueAt }) => Date.parse(dueAt))
        .sort((a, b) => a - b);
    return dueTimes
        .filter((due, index) => (dueTimes[index + 1] ?? Infinity) >= due + DAY)
        .map((due) => ({
            title: i18n.t('common.appName'),
            body: i18n.t('notifications.questionsDue'),
            path: 'progress',
            dueAt: inWakingHours(due, format),
        }));
}

/** Replaces the device's reminders with the soonest of these. */
export function scheduleReminders(planned: readonly IPlannedReminder[]): Promise<void> {
    const now = serverNow();
    const { offset } = useClockStore.getState();
    return push.schedule(
        planned
            .filter(({ dueAt }) => dueAt > now)
            .sort((a, b) => a.dueAt - b.dueAt)
            .slice(0, MOST_REMINDERS)
            .map(({ dueAt, ...notification }) => ({ ...notification, at: dueAt - offset })),
    );
}
