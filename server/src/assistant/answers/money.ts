import { DURATION_MINUTES } from '@leeward/core/scheduling/policy';
import { and, desc, eq } from 'drizzle-orm';

import { dollars, type IAnswer, type IAsking } from '@/assistant/answer';
import { readBilling } from '@/payments/billing';
import { ledger, type TLedgerEntry } from '@/payments/tables';

export async function price({ tx, client, say }: IAsking): Promise<IAnswer> {
    const { paymentMode, prices, method } = await readBilling(tx, client.id);
    const values = {
        therapy: dollars(prices.therapy50),
        therapyMinutes: DURATION_MINUTES.therapy50,
        checkIn: dollars(prices.checkin25),
        checkInMinutes: DURATION_MINUTES.checkin25,
    };
    return {
        paragraphs: [say(`price_${paymentMode}`, values), say(`paidBy_${method}`)],
        actions: [{ kind: 'openPayments' }],
    };
}

export async function card({ tx, client, say }: IAsking): Promise<IAnswer> {
    const { method, card: saved } = await readBilling(tx, client.id);
    const onFile = saved ? say('cardOnFile', saved) : say('noCard');
    return { paragraphs: [method === 'card' ? onFile : say('paidBy_clinic')], actions: [{ kind: 'openPayments' }] };
}

function describeRefund({ say, spell }: IAsking, entry: TLedgerEntry): string {
    const values = {
        ...entry.card,
        amount: dollars(entry.amountCents),
        time: spell(entry.settledAt ?? entry.createdAt),
    };
    if (entry.status !== 'succeeded') return say('refundPending', values);
    return say(`refunded_${entry.method}`, values);
}

/** Every refund that is still on its way, or else the latest. */
export async function refund(asking: IAsking): Promise<IAnswer> {
    const refunds = await asking.tx.db
        .select()
        .from(ledger)
        .where(and(eq(ledger.clientId, asking.client.id), eq(ledger.kind, 'refund')))
        .orderBy(desc(ledger.sequence));
    const pending = refunds.filter(({ status }) => status === 'pending');
    const shown = pending.length > 0 ? pending : refunds.slice(0, 1);
    return {
        paragraphs: shown.length > 0 ? shown.map((entry) => describeRefund(asking, entry)) : [asking.say('noRefund')],
        actions: [{ kind: 'openPayments' }, { kind: 'callClinic' }],
    };
}
