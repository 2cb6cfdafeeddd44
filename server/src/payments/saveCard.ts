import { type TBilling } from '@leeward/core/payments/schemas';

import { type TCall } from '@/platform/http/call';
import { toUser } from '@/platform/live/channels';
import { Refusal } from '@/platform/refusal';

import { readBilling } from './billing';
import { presentMethod } from './processors';
import { cards } from './tables';

export async function saveCard(call: TCall<'saveCard'>): Promise<TBilling> {
    if (presentMethod(call) !== 'card') throw new Refusal('cards_not_taken');
    const clientId = call.caller.id;

    await call.transaction(async (tx) => {
        await tx.db
            .insert(cards)
            .values({ ...call.body, clientId })
            .onConflictDoUpdate({ target: cards.clientId, set: call.body });
        tx.publish(toUser(clientId), { topic: 'billing' });
    });
    return readBilling(call, clientId);
}
