import { and, eq, isNull } from 'drizzle-orm';

import { type ITransaction } from '@/platform/transaction';

import { dispatchFlags } from './dispatchFlags';
import { safetyFlags } from './tables';

/** Call it after changing who cares for a client. The wait before escalation does not start again. */
export async function handOverFlags(tx: ITransaction, clientId: string): Promise<void> {
    const open = await tx.db
        .update(safetyFlags)
        .set({ providerToldAt: null })
        .where(and(eq(safetyFlags.clientId, clientId), isNull(safetyFlags.acknowledgedAt)))
        .returning();
    const flagIds = open.map(({ id }) => id);
    await dispatchFlags(tx, clientId, flagIds);
}
