import { linkTo, sendNotice } from '@/accounts/notices';
import { type IJob } from '@/platform/jobs/job';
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

export function tell(tx: ITransaction, userId: string, news: TNews): void {
    tx.enqueue(clinicNewsJob, { userId, news }, { lane: `clinic news ${userId}` });
}
