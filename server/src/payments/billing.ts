import { pricesFor } from '@leeward/core/payments/prices';
import { type TBilling, type TPrices } from '@leeward/core/payments/schemas';
import { eq, sql } from 'drizzle-orm';

import { readCare, type TCare } from '@/accounts/care';
import { findClinic } from '@/clinic/clinic';
import { type IContext } from '@/platform/context';
import { prepared } from '@/platform/database/queries';

import { presentMethod } from './processors';
import { cards } from './tables';

const cardOf = prepared('card', (db) =>
    db
        .select()
        .from(cards)
        .where(eq(cards.clientId, sql.placeholder('clientId'))),
);

/** The card that a charge would go on now. */
export async function findCard(context: IContext, clientId: string): Promise<typeof cards.$inferSelect | undefined> {
    return presentMethod(context) === 'card' ? (await cardOf(context.db).execute({ clientId }))[0] : undefined;
}

export async function readPrices(context: IContext, care: TCare): Promise<TPrices> {
    const clinic = await findClinic(context);
    if (!clinic) throw new Error('There is a client, but no clinic.');
    return pricesFor(care, clinic.prices);
}

export async function readBilling(context: IContext, clientId: string): Promise<TBilling> {
    const { gateway } = context.settings;
    const care = await readCare(context, clientId);
    const card = await findCard(context, clientId);
    return {
        paymentMode: care.paymentMode,
        prices: await readPrices(context, care),
        method: presentMethod(context),
        card: card ? { brand: card.brand, last4: card.last4, expMonth: card.expMonth, expYear: card.expYear } : null,
        cardTokenUrl: gateway ? `${gateway.url}/tokens` : null,
    };
}
