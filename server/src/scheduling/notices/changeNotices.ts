import { type TRole } from '@leeward/core/accounts/schemas';
import { type TNewsKind } from '@leeward/core/notifications/news';
import { sessionAt } from '@leeward/core/scheduling/policy';
import { type THistoryEntry } from '@leeward/core/scheduling/schemas';

import { sendNotice } from '@/accounts/notices';
import { publishNews } from '@/notifications/news';
import { type IJob } from '@/platform/jobs/job';
import { type ITransaction } from '@/platform/transaction';
import { type TAppointmentRow } from '@/scheduling/tables';

import { calendarFile, type TCalendarEvent } from './calendarFile';
import { composeNotice, type TNoticeKind } from './compose';

interface IChangeNotice extends TCalendarEvent {
    userId: string;
    kind: TNoticeKind;
    otherStartAt: number | null;
}

const NOTICES: Partial<Record<THistoryEntry['kind'], { kind: TNoticeKind & TNewsKind; to: TRole[] }>> = {
    booked: { kind: 'booked', to: ['client', 'provider'] },
    moved: { kind: 'moved', to: ['client', 'provider'] },
    proposal_accepted: { kind: 'moved', to: ['client', 'provider'] },
    cancelled: { kind: 'cancelled', to: ['client', 'provider'] },
    proposed: { kind: 'proposed', to: ['client'] },
    proposal_withdrawn: { kind: 'kept', to: ['client'] },
    proposal_declined: { kind: 'kept', to: ['provider'] },
    proposal_expired: { kind: 'kept', to: ['provider'] },
};

/** A proposal changes no one's calendar until it is accepted. */
const CHANGES_CALENDAR: TNoticeKind[] = ['booked', 'moved', 'cancelled'];

export const sendChangeNoticeJob: IJob<IChangeNotice> = {
    kind: 'sendChangeNotice',
    async run(context, notice) {
        const isOver = context.clock.now() >= sessionAt(notice.startAt, notice.type).end;
        if (isOver && notice.kind !== 'cancelled') return;
        await sendNotice(context, notice.userId, (to) => ({
            ...composeNotice(context, to, notice.kind, notice),
            calendar: CHANGES_CALENDAR.includes(notice.kind) ? calendarFile(context, notice, to) : undefined,
        }));
    },
};

export function queueChangeNotices(
    tx: ITransaction,
    appointment: TAppointmentRow,
    happened: Pick<THistoryEntry, 'kind' | 'actor'>,
    otherStartAt: number | null,
): void {
    const notice = NOTICES[happened.kind];
    if (!notice) return;

    const { id, type, startAt, revision, cancelledAt } = appointment;
    for (const role of notice.to) {
        const userId = appointment[`${role}Id`];
        if (role !== happened.actor) publishNews(tx, userId, notice.kind, id);
        // One lane, so that the last mail that someone gets is the one that is true.
        tx.enqueue(
            sendChangeNoticeJob,
            { userId, kind: notice.kind, id, type, startAt, revision, cancelledAt, otherStartAt },
            { lane: `${id} ${role}` },
        );
    }
}
