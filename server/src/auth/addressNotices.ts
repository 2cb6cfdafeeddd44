import { ADDRESS_KINDS } from '@leeward/core/auth/schemas';
import { spellPhone } from '@leeward/core/phone/phone';
import { eq } from 'drizzle-orm';

import { deliver } from '@/accounts/notices';
import { type TUserRow, users } from '@/accounts/tables';
import { findClinic } from '@/clinic/clinic';
import { type IJob } from '@/platform/jobs/job';
import { type ITransaction } from '@/platform/transaction';

import { addressNotices } from './tables';
import { mailText } from './text';

export const sendAddressNoticeJob: IJob<{ noticeId: string }> = {
    kind: 'sendAddressNotice',
    async run(context, { noticeId }) {
        const thisNotice = eq(addressNotices.id, noticeId);
        const [to] = await context.db
            .select({ email: addressNotices.email, phone: addressNotices.phone, language: users.language })
            .from(addressNotices)
            .innerJoin(users, eq(users.id, addressNotices.userId))
            .where(thisNotice);
        if (!to) return;

        const number = spellPhone((await findClinic(context))?.phone ?? '');
        await deliver(context, to, {
            subject: mailText(to.language, 'changedSubject'),
            text: mailText(to.language, 'changed', { number }),
        });
        await context.db.delete(addressNotices).where(thisNotice);
    },
};

/** Warns every address that signed the account in until now. It never names the new one: the old may be in other hands. */
export async function queueAddressNotices(tx: ITransaction, before: TUserRow): Promise<void> {
    const notices = ADDRESS_KINDS.filter((kind) => before[kind]).map((kind) => ({
        userId: before.id,
        [kind]: before[kind],
    }));
    for (const { id } of await tx.db.insert(addressNotices).values(notices).returning())
        tx.enqueue(sendAddressNoticeJob, { noticeId: id });
}
