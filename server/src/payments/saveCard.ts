import { type TBilling } from '@leeward/core/payments/schemas';

import { readCare } from '@/accounts/care';
import { type TCall } from '@/platform/http/call';
import { toUser } from '@/platform/live/channels';
import { Refusal } from '@/platform/refusal';
import { lockClient } from '@/scheduling/time/locks';

import { readBilling } from './billing';
import { presentMethod } from './processors';
import { cards } from './tables';

export async function saveCard(call: TCall<'saveCard'>): Promise<TBilling> {
    if (presentMethod(call) !== 'card') throw new Refusal('cards_not_taken');
    const clientId = call.caller.id;

    await call.transaction(async (tx) => {
        // The account may have been deleted while this request was arriving, and no card may outlive that.
        await lockClient(tx, clientId);
        await readCare(tx, clientId);
        await tx.db
            .insert(cards)
            .values({ ...call.body, clientId })
            .onConflictDoUpdate({ target: cards.clientId, set: call.body });
        tx.publish(toUser(clientId), { topic: 'billing' });
    });
    return readBilling(call, clientId);
}
