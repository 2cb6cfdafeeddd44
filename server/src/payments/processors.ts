import { IDEMPOTENCY_HEADER } from '@leeward/core/api/route';
import { type TPayment } from '@leeward/core/payments/schemas';
import { z } from 'zod';

import { type IContext } from '@/platform/context';

import { type IPaymentProcessor } from './processor';
import { type TLedgerEntry } from './tables';

const chargeReply = z.object({ status: z.enum(['succeeded', 'declined']) });
const refundReply = z.object({ status: z.literal('succeeded') });

/** The ledger is the client's account, and the clinic bills from its export: writing the entry is all there is to do. */
const clinicAccount: IPaymentProcessor = {
    charge: () => Promise.resolve('succeeded'),
    refund: () => Promise.resolve(),
};

/** Speaks the contract in docs/operations/payments.md. */
function cardGateway({ https, settings: { gateway } }: IContext): IPaymentProcessor {
    async function post(path: string, { id, clientId, amountCents }: TLedgerEntry, details: object): Promise<unknown> {
        if (!gateway) throw new Error('A card payment is waiting, but no gateway is set.');
        const headers = { Authorization: `Bearer ${gateway.key}`, [IDEMPOTENCY_HEADER]: id };
        const body = { customer: clientId, amountCents, currency: 'USD', ...details };
        return (await https.post<unknown>(gateway.url + path, body, { headers })).data;
    }

    return {
        charge: async (charge) => chargeReply.parse(await post('/charges', charge, { token: charge.cardToken })).status,
        refund: async (refund) => {
            refundReply.parse(await post('/refunds', refund, { charge: refund.chargeId }));
        },
    };
}

/** How new charges are taken. */
export function presentMethod({ settings }: IContext): TPayment['method'] {
    return settings.gateway ? 'card' : 'clinic';
}

/** Money goes back the way that it came, even if the clinic has changed how it takes payment. */
export function processorOf(context: IContext, { method }: TLedgerEntry): IPaymentProcessor {
    return method === 'card' ? cardGateway(context) : clinicAccount;
}
