import type { TRole } from '@leeward/core/accounts/schemas';
import { JOIN_LEAD, REMINDER_LEADS } from '@leeward/core/scheduling/policy';
import type { TAppointment } from '@leeward/core/scheduling/schemas';
import { isOpen } from '@leeward/core/scheduling/states';

import { i18n } from '@/i18n';
import type { IFormat } from '@/i18n/format';
import type { IReminder } from '@/ports/push';
import { serverNow, useClockStore } from '@/stores/clockStore';

const LEADS = { client: Object.values(REMINDER_LEADS), provider: [JOIN_LEAD] };

/** iOS keeps 64 for an app, and drops the rest unasked. */
const MOST_REMINDERS = 60;

/** The soonest first. An appointment can change while the app is closed, so each says only what was last known. */
export function remindersFor(appointments: readonly TAppointment[], role: TRole, format: IFormat): IReminder[] {
    const now = serverNow();
    return appointments
        .filter(isOpen)
        .flatMap(({ id, startAt }) => LEADS[role].map((lead) => ({ id, startAt, dueAt: Date.parse(startAt) - lead })))
        .filter(({ dueAt }) => dueAt > now)
        .sort((a, b) => a.dueAt - b.dueAt)
        .slice(0, MOST_REMINDERS)
        .map(({ id, startAt, dueAt }) => ({
            title: i18n.t('notifications.reminderTitle'),
            body: i18n.t('notifications.reminder', {
                time: `${format.dayAndTime(startAt)} ${format.zoneAbbreviation(startAt)}`,
            }),
            path: `appointments/${id}`,
            at: dueAt - useClockStore.getState().offset,
        }));
}
