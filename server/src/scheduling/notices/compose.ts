import { freeUntil } from '@leeward/core/scheduling/deadlines';

import { linkTo } from '@/accounts/notices';
import { type TUserRow } from '@/accounts/tables';
import { type IContext } from '@/platform/context';
import { type IMail } from '@/platform/mail';
import { spellInstant } from '@/platform/spellInstant';

import { noticeText } from './text';

export type TNoticeKind = 'booked' | 'moved' | 'cancelled' | 'proposed' | 'kept' | 'reminder' | 'earlier';

interface INoticeTimes {
    id: string;
    startAt: number;
    /** A time that is proposed or offered. */
    otherStartAt?: number | null;
}

const STATES_DEADLINE: TNoticeKind[] = ['booked', 'moved', 'reminder'];

export function composeNotice(
    context: IContext,
    to: TUserRow,
    kind: TNoticeKind,
    { id, startAt, otherStartAt }: INoticeTimes,
): IMail {
    const { language } = to;
    const deadline = freeUntil(startAt);
    const hasDeadline = to.role === 'client' && STATES_DEADLINE.includes(kind) && context.clock.now() < deadline;
    const paragraphs = [
        noticeText(language, `${kind}Body`, {
            time: spellInstant(startAt, to),
            otherTime: otherStartAt ? spellInstant(otherStartAt, to) : '',
        }),
        ...(hasDeadline ? [noticeText(language, 'freeUntil', { time: spellInstant(deadline, to) })] : []),
        noticeText(language, 'link', { link: linkTo(context, `appointments/${id}`) }),
    ];
    return { subject: noticeText(language, `${kind}Subject`), text: paragraphs.join('\n\n') };
}
