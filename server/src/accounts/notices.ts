import { type TNoticeTopic } from '@leeward/core/accounts/schemas';
import { eq, sql } from 'drizzle-orm';

import { type IContext } from '@/platform/context';
import { prepared } from '@/platform/database/queries';
import { WEB_APP_PATH } from '@/platform/http/webApp';
import { type IMail } from '@/platform/mail';
import { sendSms } from '@/platform/sms';

import { type TUserRow, users } from './tables';

export type TAddresses = Pick<TUserRow, 'email' | 'phone'>;

const recipient = prepared('recipient', (db) =>
    db
        .select()
        .from(users)
        .where(eq(users.id, sql.placeholder('userId'))),
);

export function linkTo({ publicUrl }: IContext, screenPath: string): string {
    return `${publicUrl}${WEB_APP_PATH}/${screenPath}`;
}

/** The log names an error by its class. */
class MailSenderRefused extends Error {}

/** By e-mail, or by SMS where there is none or it is refused. Says whether either took it. */
export async function deliver(context: IContext, { email, phone }: Partial<TAddresses>, mail: IMail): Promise<boolean> {
    const outcome = email && (await context.mailer.send(email, mail));
    if (outcome === 'sent') return true;
    if (outcome === 'message_refused' || outcome === 'sender_refused')
        context.log.error({ kind: outcome }, 'The mail server refused the clinic’s mail. Its own log says why');

    if (phone && (await sendSms(context, phone, mail.text.replaceAll('\n\n', '\n'))) === 'sent') return true;
    // No mail at all goes until the operator mends this, so it waits as it would through an outage.
    if (outcome === 'sender_refused') throw new MailSenderRefused();
    return false;
}

/**
 * The one way to reach a user outside the app. Call it from a job: it throws when another try may succeed. With a
 * `topic` it obeys the user's switch for it. Says whether anything was sent.
 */
export async function sendNotice(
    context: IContext,
    userId: string,
    compose: (to: TUserRow) => IMail,
    topic?: TNoticeTopic,
): Promise<boolean> {
    const [user] = await recipient(context.db).execute({ userId });
    if (user?.deletedAt !== null || (topic && !user.notifications[topic])) return false;
    const isSent = await deliver(context, user, compose(user));
    if (!isSent) context.log.warn({ userId }, 'A user could be reached neither by e-mail nor by SMS');
    return isSent;
}
