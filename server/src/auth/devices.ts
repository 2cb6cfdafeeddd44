import { REFRESH_TOKEN_LIFETIME } from '@leeward/core/auth/policy';
import { toIso } from '@leeward/core/time/units';
import { and, desc, eq, gt, isNull } from 'drizzle-orm';

import { type TCall, type TReplyTo } from '@/platform/http/call';
import { Refusal } from '@/platform/refusal';

import { endSignIns } from './signIns';
import { signIns } from './tables';

/** An app in use renews its token every quarter of an hour, so that dates its last use without a write for each call. */
export async function listDevices({ db, clock, caller }: TCall<'listDevices'>): Promise<TReplyTo<'listDevices'>> {
    const isAlive = and(isNull(signIns.endedAt), gt(signIns.refreshedAt, clock.now() - REFRESH_TOKEN_LIFETIME));
    const found = await db
        .select()
        .from(signIns)
        .where(and(eq(signIns.userId, caller.id), isAlive))
        .orderBy(desc(eq(signIns.id, caller.signInId)), desc(signIns.refreshedAt), signIns.id);

    const items = found.map(({ id, deviceName, createdAt, refreshedAt }) => ({
        id,
        name: deviceName,
        signedInAt: toIso(createdAt),
        lastUsedAt: toIso(refreshedAt),
        isThisOne: id === caller.signInId,
    }));
    return { items, nextCursor: null };
}

export function signOutDevice(call: TCall<'signOutDevice'>): Promise<void> {
    const thatOne = eq(signIns.id, call.params.id);
    return call.transaction(async (tx) => {
        const [device] = await tx.db.select().from(signIns).where(thatOne);
        if (device?.userId !== call.caller.id) throw new Refusal('not_found');
        await endSignIns(tx, thatOne);
    });
}
