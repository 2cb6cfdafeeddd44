import { randomUUID } from 'node:crypto';

import { MINUTE } from '@leeward/core/time/units';

import { type ITransaction } from '@/platform/transaction';
import { lockClient } from '@/scheduling/time/locks';

import { dispatchFlags } from './dispatchFlags';
import { alertOnCallJob } from './escalate';
import { safetyFlags, type TFlagRow } from './tables';

type TNewFlag = Pick<TFlagRow, 'clientId' | 'cause'> & Partial<Pick<TFlagRow, 'id' | 'sittingId' | 'sealedItem'>>;

/** Tells the care team that a client may be in danger. Call it in the transaction that stores the cause. */
export async function raiseFlag(tx: ITransaction, { id = randomUUID(), ...flag }: TNewFlag): Promise<void> {
    // A reassignment at the same moment then either finds this flag, or is seen by it.
    await lockClient(tx, flag.clientId);

    const raisedAt = tx.clock.now();
    const escalatesAt = raisedAt + tx.settings.escalationMinutes * MINUTE;
    await tx.db.insert(safetyFlags).values({ ...flag, id, raisedAt, escalatesAt, escalationReason: 'unacknowledged' });
    tx.enqueue(alertOnCallJob, { flagId: id }, { runAt: escalatesAt });
    await dispatchFlags(tx, flag.clientId, [id]);
}
