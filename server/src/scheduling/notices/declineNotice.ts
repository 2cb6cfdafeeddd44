import { linkTo, sendNotice } from '@/accounts/notices';
import { type IJob } from '@/platform/jobs/job';
import { spellInstant } from '@/platform/spellInstant';

import { noticeText } from './text';

export const sendDeclineNoticeJob: IJob<{ clientId: string; startAt: number }> = {
    kind: 'sendDeclineNotice',
    async run(context, { clientId, startAt }) {
        await sendNotice(context, clientId, (to) => ({
            subject: noticeText(to.language, 'declinedSubject'),
            text: noticeText(to.language, 'declinedBody', {
                time: spellInstant(startAt, to),
                link: linkTo(context, 'payments'),
            }),
        }));
    },
};
