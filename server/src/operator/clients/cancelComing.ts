import { isOpen } from '@leeward/core/scheduling/states';
import { and, eq } from 'drizzle-orm';

import { Refusal } from '@/platform/refusal';
import { type ITransaction } from '@/platform/transaction';
import { findComing } from '@/scheduling/appointments/records';
import { lockAndCatchUp } from '@/scheduling/lifecycle/catchUp';
import { closeAsCancelled } from '@/scheduling/lifecycle/close';
import { timeClaims } from '@/scheduling/tables';
import { isInCall } from '@/video/isInCall';

/** Every appointment was still to come at this instant. */
const LONG_AGO = 0;

/** Cancels and refunds what has not started, unless some of it is missing from `shownIds`. Hold the client first. */
export async function cancelComing(tx: ITransaction, clientId: string, shownIds?: string[]): Promise<void> {
    // A booking that is being paid for is no appointment yet, and would become one with the former provider.
    const beingPaidFor = and(eq(timeClaims.clientId, clientId), eq(timeClaims.kind, 'payment'));
    if ((await tx.db.$count(timeClaims, beingPaidFor)) > 0) throw new Refusal('charge_unsettled');
    if (await isInCall(tx, clientId)) throw new Refusal('session_under_way');

    for (const stored of await findComing(tx, { id: clientId, role: 'client' }, LONG_AGO)) {
        const appointment = await lockAndCatchUp(tx, stored);
        if (!isOpen(appointment)) continue;
        // Its provider must be able to see it through.
        if (appointment.startAt <= tx.clock.now()) throw new Refusal('session_under_way');
        if (shownIds && !shownIds.includes(appointment.id)) throw new Refusal('care_changed');
        await closeAsCancelled(tx, appointment, { actor: 'operator', isLate: false });
    }
}
