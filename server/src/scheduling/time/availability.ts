import { NO_HOURS } from '@leeward/core/scheduling/hours';
import { sessionAt } from '@leeward/core/scheduling/policy';
import { type TAvailability } from '@leeward/core/scheduling/schemas';
import { isWithinHours } from '@leeward/core/scheduling/slots';
import { eq } from 'drizzle-orm';

import { type ICall, type TCall } from '@/platform/http/call';
import { upToDate } from '@/scheduling/appointments/access';
import { presentAppointment } from '@/scheduling/appointments/present';
import { findComing } from '@/scheduling/appointments/records';
import { availability } from '@/scheduling/tables';

import { announceFreeTimes } from './announceFreeTimes';
import { lockProvider } from './locks';

export async function getAvailability(call: ICall): Promise<TAvailability> {
    const { id, timeZone } = call.caller;
    const [stored] = await call.db.select().from(availability).where(eq(availability.providerId, id));
    const hours = stored?.hours ?? NO_HOURS;

    const coming = await findComing(call, call.caller);
    const outside = await upToDate(
        call,
        coming.filter(({ startAt, type }) => !isWithinHours({ hours, timeZone }, sessionAt(startAt, type))),
    );
    return { ...hours, timeZone, outside: outside.map((appointment) => presentAppointment(call, appointment)) };
}

export async function setAvailability(call: TCall<'setAvailability'>): Promise<TAvailability> {
    const providerId = call.caller.id;
    const hours = call.body;

    await call.transaction(async (tx) => {
        await lockProvider(tx, providerId);
        await tx.db
            .insert(availability)
            .values({ providerId, hours })
            .onConflictDoUpdate({ target: availability.providerId, set: { hours } });
        announceFreeTimes(tx, providerId);
    });
    return getAvailability(call);
}
