import { type TEscalationReason } from '@leeward/core/safety/schemas';
import { and, eq, gt } from 'drizzle-orm';

import { announceChart } from '@/charts/announceChart';
import { findClinic } from '@/clinic/clinic';
import { type IJob } from '@/platform/jobs/job';
import { inTransaction, type ITransaction } from '@/platform/transaction';

import { findOpenFlag } from './flags';
import { sendAlert } from './sendAlert';
import { safetyFlags } from './tables';
import { onCallAlert } from './text';

/** The log names an error by its class. */
class OnCallUnreachable extends Error {}

export const alertOnCallJob: IJob<{ flagId: string }> = {
    kind: 'alertOnCall',
    async run(context, { flagId }) {
        const flag = await findOpenFlag(context, flagId);
        if (flag?.onCallToldAt !== null) return;

        const { onCallEmail: email = null, onCallPhone: phone = null } = (await findClinic(context)) ?? {};
        // There is nobody further to turn to, so it is tried until the address is put right or someone acknowledges.
        if (!(await sendAlert(context, { email, phone }, onCallAlert(flag)))) throw new OnCallUnreachable();

        await inTransaction(context, async (tx) => {
            await tx.db.update(safetyFlags).set({ onCallToldAt: tx.clock.now() }).where(eq(safetyFlags.id, flagId));
            await announceChart(tx, flag.clientId);
        });
    },
};

/** Cuts the wait short. A flag that is already escalated keeps its time and reason. */
export async function escalateNow(tx: ITransaction, flagId: string, reason: TEscalationReason): Promise<void> {
    const now = tx.clock.now();
    const [hastened] = await tx.db
        .update(safetyFlags)
        .set({ escalatesAt: now, escalationReason: reason })
        .where(and(eq(safetyFlags.id, flagId), gt(safetyFlags.escalatesAt, now)))
        .returning();
    if (hastened) tx.enqueue(alertOnCallJob, { flagId });
}
