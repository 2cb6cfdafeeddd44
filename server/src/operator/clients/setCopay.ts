import { eq } from 'drizzle-orm';

import { readCare } from '@/accounts/care';
import { clientProfiles } from '@/accounts/tables';
import { toUser } from '@/platform/live/channels';
import { Refusal } from '@/platform/refusal';
import { type ITransaction } from '@/platform/transaction';

export async function setCopay(tx: ITransaction, clientId: string, copayCents: number | null): Promise<void> {
    const { paymentMode } = await readCare(tx, clientId);
    if (paymentMode === 'self_pay' && copayCents !== null) throw new Refusal('no_copay_for_self_pay');
    await tx.db.update(clientProfiles).set({ copayCents }).where(eq(clientProfiles.userId, clientId));
    tx.publish(toUser(clientId), { topic: 'billing' });
}
