import { type TChargeCause } from '@leeward/core/payments/schemas';

import { Refusal } from '@/platform/refusal';
import { type ITransaction } from '@/platform/transaction';

import { findCard } from './billing';
import { addEntry } from './ledger';
import { presentMethod } from './processors';

export interface INewCharge {
    id: string;
    clientId: string;
    appointmentId: string;
    amountCents: number;
    cause: TChargeCause;
}

/** Writes the intent to charge. Nothing is attempted until it has been committed. */
export async function openCharge(tx: ITransaction, charge: INewCharge): Promise<void> {
    const method = presentMethod(tx);
    const card = await findCard(tx, charge.clientId);
    if (method === 'card' && !card) throw new Refusal('card_required');

    await addEntry(tx, {
        ...charge,
        kind: 'charge',
        method,
        card: card && { brand: card.brand, last4: card.last4 },
        cardToken: card?.token,
    });
}
