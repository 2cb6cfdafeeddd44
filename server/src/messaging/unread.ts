/** No closed app can be woken, so a message that stays unread is followed by an e-mail or SMS. */
import { type TRole } from '@leeward/core/accounts/schemas';
import { UNREAD_NOTICE_DELAY } from '@leeward/core/messaging/policy';
import { and, eq, isNull, lte, ne, type SQL } from 'drizzle-orm';

import { linkTo, sendNotice } from '@/accounts/notices';
import { clientProfiles, users } from '@/accounts/tables';
import { type IJob } from '@/platform/jobs/job';
import { type ITransaction } from '@/platform/transaction';

import { messages, threads, type TThreadRow } from './tables';
import { messagingText } from './text';

interface IUnread {
    threadId: string;
    reader: TRole;
    upTo: number;
}

export function isUnread({ threadId, reader, upTo }: IUnread): SQL | undefined {
    return and(
        eq(messages.threadId, threadId),
        lte(messages.sequence, upTo),
        ne(messages.author, reader),
        isNull(messages.readAt),
    );
}

export const unreadNoticeJob: IJob<IUnread> = {
    kind: 'unreadNotice',
    async run(context, unread) {
        const [people] = await context.db
            .select({ client: users.id, provider: clientProfiles.assignedProviderId })
            .from(messages)
            .innerJoin(threads, eq(threads.id, messages.threadId))
            .innerJoin(users, eq(users.id, threads.clientId))
            .innerJoin(clientProfiles, eq(clientProfiles.userId, users.id))
            .where(and(isUnread(unread), isNull(users.deletedAt)))
            .limit(1);
        const userId = people?.[unread.reader];
        if (!userId) return;

        const link = linkTo(context, `messages/${unread.threadId}`);
        await sendNotice(
            context,
            userId,
            ({ language }) => ({
                subject: messagingText(language, 'unreadSubject'),
                text: messagingText(language, 'unreadBody', { link }),
            }),
            'messages',
        );
    },
};

export function queueUnreadNotice(tx: ITransaction, { id, lastSequence }: TThreadRow, reader: TRole): void {
    const runAt = tx.clock.now() + UNREAD_NOTICE_DELAY;
    tx.enqueue(unreadNoticeJob, { threadId: id, reader, upTo: lastSequence }, { runAt });
}
