import { type TNextHours } from '@leeward/core/messaging/schemas';
import { nextWorkingTime } from '@leeward/core/scheduling/slots';
import { toIso } from '@leeward/core/time/units';
import { eq } from 'drizzle-orm';

import { clientProfiles, users } from '@/accounts/tables';
import { type TCall } from '@/platform/http/call';
import { availability } from '@/scheduling/tables';

export async function getNextHours({ db, clock, caller }: TCall<'getNextHours'>): Promise<TNextHours> {
    const [provider] = await db
        .select({ hours: availability.hours, timeZone: users.timeZone })
        .from(clientProfiles)
        .innerJoin(users, eq(users.id, clientProfiles.assignedProviderId))
        .innerJoin(availability, eq(availability.providerId, users.id))
        .where(eq(clientProfiles.userId, caller.id));
    const next = provider && nextWorkingTime(provider, clock.now());
    return { hours: next ? { startAt: toIso(next.start), endAt: toIso(next.end) } : null };
}
