import { type TUser } from '@leeward/core/accounts/schemas';
import { eq, sql } from 'drizzle-orm';

import { type TCall } from '@/platform/http/call';
import { toClientsOf, toUser } from '@/platform/live/channels';

import { readUser } from './readUser';
import { users } from './tables';

export async function updateMe(call: TCall<'updateMe'>): Promise<TUser> {
    const { id } = call.caller;
    const { timeZone, language, notifications = {} } = call.body;

    await call.transaction(async (tx) => {
        await tx.db
            .update(users)
            .set({
                timeZone,
                language,
                notifications: sql`${users.notifications} || ${sql.param(notifications, users.notifications)}`,
            })
            .where(eq(users.id, id));
        tx.publish(toUser(id), { topic: 'me' });
        if (!timeZone) return;
        // Days are counted in the user's zone, and a provider's hours follow their wall clock.
        for (const topic of ['appointments', 'slots', 'availability'] as const) tx.publish(toUser(id), { topic });
        tx.publish(toClientsOf(id), { topic: 'slots' });
    });
    return readUser(call, id);
}
