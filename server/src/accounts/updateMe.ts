import { type TUser } from '@leeward/core/accounts/schemas';
import { eq } from 'drizzle-orm';

import { only } from '@/platform/database/queries';
import { type TCall } from '@/platform/http/call';
import { toClientsOf, toUser } from '@/platform/live/channels';
import { Refusal } from '@/platform/refusal';
import { announceFreeTimes } from '@/scheduling/time/announceFreeTimes';

import { readUser } from './readUser';
import { type TUserRow, users } from './tables';

function languageAfter(
    user: TUserRow,
    { language, phoneLanguage = user.language }: TCall<'updateMe'>['body'],
): Pick<TUserRow, 'language' | 'isLanguageChosen'> {
    const chosen = language === undefined && user.isLanguageChosen ? user.language : language;
    return { language: chosen ?? phoneLanguage, isLanguageChosen: !!chosen };
}

export async function updateMe(call: TCall<'updateMe'>): Promise<TUser> {
    const { id } = call.caller;
    const { displayName, timeZone, notifications } = call.body;
    // A client's name is part of their intake, and changes there.
    if (displayName && call.caller.role === 'client') throw new Refusal('forbidden');

    await call.transaction(async (tx) => {
        const user = only(await tx.db.select().from(users).where(eq(users.id, id)).for('no key update'));
        await tx.db
            .update(users)
            .set({
                displayName,
                timeZone,
                notifications: { ...user.notifications, ...notifications },
                ...languageAfter(user, call.body),
            })
            .where(eq(users.id, id));

        tx.publish(toUser(id), { topic: 'me' });
        if (displayName) tx.publish(toClientsOf(id), { topic: 'me' });
        if (!timeZone) return;
        // Days are counted in the user's zone, and a provider's hours follow their wall clock.
        for (const topic of ['appointments', 'slots'] as const) tx.publish(toUser(id), { topic });
        if (user.role === 'provider') announceFreeTimes(tx, id);
    });
    return readUser(call, id);
}
