import { eq, sql } from 'drizzle-orm';

import { type IContext } from '@/platform/context';
import { prepared } from '@/platform/database/queries';
import { WEB_APP_PATH } from '@/platform/http/webApp';
import { type IMail } from '@/platform/mail';

import { users } from './tables';

export type TRecipient = typeof users.$inferSelect;

const recipient = prepared('recipient', (db) =>
    db
        .select()
        .from(users)
        .where(eq(users.id, sql.placeholder('userId'))),
);

export function linkTo({ publicUrl }: IContext, screenPath: string): string {
    return `${publicUrl}${WEB_APP_PATH}/${screenPath}`;
}

/** The one way to reach a user outside the app. Call it from a job: it throws when another try may succeed. */
export async function sendNotice(context: IContext, userId: string, compose: (to: TRecipient) => IMail): Promise<void> {
    const [user] = await recipient(context.db).execute({ userId });
    if (!user?.email) return;
    const outcome = await context.mailer.send(user.email, compose(user));
    if (outcome === 'refused') context.log.warn({ userId }, 'The mail server refused a user’s address');
}
