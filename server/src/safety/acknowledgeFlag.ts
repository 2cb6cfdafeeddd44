import { eq } from 'drizzle-orm';

import { requireOwnClient } from '@/charts/access';
import { announceChart } from '@/charts/announceChart';
import { type TCall } from '@/platform/http/call';
import { Refusal } from '@/platform/refusal';

import { safetyFlags } from './tables';

/** The first acknowledgement stands. */
export function acknowledgeFlag(call: TCall<'acknowledgeFlag' | 'acknowledgeFlagAsOperator'>): Promise<void> {
    const { role } = call.caller;
    const isThisFlag = eq(safetyFlags.id, call.params.id);

    return call.transaction(async (tx) => {
        const [flag] = await tx.db.select().from(safetyFlags).where(isThisFlag).for('update');
        if (!flag) throw new Refusal('not_found');
        if (role !== 'operator') await requireOwnClient(tx, call.caller.id, flag.clientId);
        call.audit.clientIds.add(flag.clientId);
        if (flag.acknowledgedAt !== null) return;

        await tx.db
            .update(safetyFlags)
            .set({ acknowledgedAt: tx.clock.now(), acknowledgedBy: role === 'operator' ? role : 'provider' })
            .where(isThisFlag);
        await announceChart(tx, flag.clientId);
    });
}
