import { randomUUID } from 'node:crypto';

import { DAY } from '@leeward/core/time/units';
import { and, desc, eq, gt } from 'drizzle-orm';

import { announceChart } from '@/charts/announceChart';
import { type TCall } from '@/platform/http/call';
import { clientCipher } from '@/platform/keys/clientKeys';
import { type ITransaction } from '@/platform/transaction';
import { lockClient } from '@/scheduling/time/locks';

import { openItem } from './present';
import { raiseFlag } from './raiseFlag';
import { type IFlaggedItem, safetyFlags } from './tables';

/** An answer that a client still stands by after this long is news again. */
const SITTING_LENGTH = DAY;

/**
 * One sitting raises one flag, in whatever order its taps and its result arrive. Only an answer that gets worse after
 * the flag was acknowledged raises another.
 */
export async function flagAnswer(
    tx: ITransaction,
    { clientId, sittingId, ...item }: IFlaggedItem & { clientId: string; sittingId: string },
): Promise<void> {
    await lockClient(tx, clientId);
    const cipher = await clientCipher(tx, clientId, 'record');
    const [earlier] = await tx.db
        .select()
        .from(safetyFlags)
        .where(
            and(
                eq(safetyFlags.clientId, clientId),
                eq(safetyFlags.sittingId, sittingId),
                gt(safetyFlags.raisedAt, tx.clock.now() - SITTING_LENGTH),
            ),
        )
        .orderBy(desc(safetyFlags.sequence))
        .for('update');
    const flagged = earlier && openItem(earlier, cipher);
    if (flagged && flagged.answer >= item.answer) return;

    if (earlier?.acknowledgedAt === null) {
        const sealedItem = cipher.sealJson(item, earlier.id);
        await tx.db.update(safetyFlags).set({ sealedItem }).where(eq(safetyFlags.id, earlier.id));
        await announceChart(tx, clientId);
    } else {
        const id = randomUUID();
        await raiseFlag(tx, { id, clientId, cause: 'questionnaire', sittingId, sealedItem: cipher.sealJson(item, id) });
    }
}

export async function reportCrisisAnswer(call: TCall<'reportCrisisAnswer'>): Promise<void> {
    const now = call.clock.now();
    // A phone's clock can be ahead, and that is no reason to refuse.
    const answeredAt = call.body.answeredAt ? Math.min(Date.parse(call.body.answeredAt), now) : now;
    await call.once((tx) => flagAnswer(tx, { ...call.body, clientId: call.caller.id, answeredAt }));
}
