import { and, eq, isNull } from 'drizzle-orm';

import { signIns } from '@/auth/tables';
import { type TCall } from '@/platform/http/call';

export async function savePushToken({ db, caller, body }: TCall<'savePushToken'>): Promise<void> {
    await db
        .update(signIns)
        .set({ pushToken: body.token, pushPlatform: body.platform })
        .where(and(eq(signIns.id, caller.signInId), isNull(signIns.endedAt)));
}
