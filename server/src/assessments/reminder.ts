import { RETAKE_INTERVAL, WAKING_HOURS } from '@leeward/core/assessments/instruments';
import { DAY } from '@leeward/core/time/units';
import { zoneNamed } from '@leeward/core/time/zone';

import { linkTo, sendNotice } from '@/accounts/notices';
import { findAssignedProvider } from '@/charts/assignedProvider';
import { type IJob } from '@/platform/jobs/job';
import { type ITransaction } from '@/platform/transaction';

import { findLatestResults } from './results';
import { type TResultRow } from './tables';
import { assessmentText } from './text';

function inWakingHours(instant: number, timeZone: string): number {
    const zone = zoneNamed(timeZone);
    const { day, minute } = zone.wallTimeAt(instant);
    return Math.max(instant, zone.instantAt(minute < WAKING_HOURS.until * 60 ? day : day + 1, WAKING_HOURS.from * 60));
}

export const sendDueReminderJob: IJob<{ clientId: string; resultId: string }> = {
    kind: 'sendDueReminder',
    async run(context, { clientId, resultId }) {
        const latest = await findLatestResults(context, [clientId]);
        const due = latest.find(({ id }) => id === resultId);
        // Two questionnaires that were taken together share the second one's reminder.
        if (!due || latest.some(({ sequence, takenAt }) => sequence > due.sequence && takenAt < due.takenAt + DAY))
            return;
        if (!(await findAssignedProvider(context, clientId))) return;

        await sendNotice(
            context,
            clientId,
            ({ language }) => ({
                subject: assessmentText(language, 'dueSubject'),
                text: assessmentText(language, 'dueBody', { link: linkTo(context, 'progress') }),
            }),
            'questionnaires',
        );
    },
};

/** A reminder belongs to one result, so a newer result silences it without having to find it. */
export function queueDueReminder(
    tx: ITransaction,
    { id, clientId, takenAt }: Pick<TResultRow, 'id' | 'clientId' | 'takenAt'>,
    timeZone: string,
): void {
    const runAt = inWakingHours(takenAt + RETAKE_INTERVAL, timeZone);
    tx.enqueue(sendDueReminderJob, { clientId, resultId: id }, { runAt });
}
