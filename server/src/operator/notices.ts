import { LIVE_TOPICS } from '@leeward/core/live/events';

import { linkTo, sendNotice } from '@/accounts/notices';
import { type IJob } from '@/platform/jobs/job';
import { toUser } from '@/platform/live/channels';
import { type ITransaction } from '@/platform/transaction';

import { noticeText } from './text';

type TNews = 'invited' | 'matched' | 'discharged' | 'clientJoined' | 'clientLeft';

export const clinicNewsJob: IJob<{ userId: string; news: TNews }> = {
    kind: 'sendClinicNews',
    async run(context, { userId, news }) {
        await sendNotice(context, userId, ({ language }) => ({
            subject: noticeText(language, `${news}Subject`),
            text: noticeText(language, `${news}Body`, { link: linkTo(context, '') }),
        }));
    },
};

export function queueClinicNews(tx: ITransaction, userId: string, news: TNews): void {
    tx.enqueue(clinicNewsJob, { userId, news }, { lane: `clinic news ${userId}` });
}

/** Nearly everything that an app shows depends on who is assigned to whom, so it fetches all of it again. */
export function announceAssignment(tx: ITransaction, userId: string, news: Exclude<TNews, 'invited'>): void {
    queueClinicNews(tx, userId, news);
    for (const topic of LIVE_TOPICS) tx.publish(toUser(userId), { topic });
}
