import { and, eq } from 'drizzle-orm';

import { Refusal } from '@/platform/refusal';
import { type ITransaction } from '@/platform/transaction';
import { findComing } from '@/scheduling/appointments/records';
import { lockAndCatchUp } from '@/scheduling/lifecycle/catchUp';
import { closeAsCancelled } from '@/scheduling/lifecycle/close';
import { timeClaims } from '@/scheduling/tables';

/** Cancels and refunds what has not started, provided that the operator saw all of it. The caller holds the locks. */
export async function cancelComing(tx: ITransaction, clientId: string, shownIds: string[]): Promise<void> {
    // A booking that is being paid for is no appointment yet, and would become one with the former provider.
    const beingPaidFor = and(eq(timeClaims.clientId, clientId), eq(timeClaims.kind, 'payment'));
    if ((await tx.db.$count(timeClaims, beingPaidFor)) > 0) throw new Refusal('charge_unsettled');

    const coming = await findComing(tx, { id: clientId, role: 'client' });
    if (coming.some(({ id }) => !shownIds.includes(id))) throw new Refusal('care_changed');
    for (const appointment of coming) {
        await closeAsCancelled(tx, await lockAndCatchUp(tx, appointment), { actor: 'operator', isLate: false });
    }

    // Whatever still holds a time has started, and its provider must be able to see it through.
    const started = await tx.db.$count(timeClaims, eq(timeClaims.clientId, clientId));
    if (started > 0) throw new Refusal('session_under_way');
}
