import { isSubmitted, missingSides } from '@leeward/core/intake/progress';
import { type TOwnIntake } from '@leeward/core/intake/schemas';
import { type TPaymentMode } from '@leeward/core/payments/schemas';

import { tellCoordinator } from '@/clinic/coordinator';
import { readBilling } from '@/payments/billing';
import { type TCall } from '@/platform/http/call';
import { toUser } from '@/platform/live/channels';
import { Refusal } from '@/platform/refusal';
import { type ITransaction } from '@/platform/transaction';

import { readInsuranceCard } from './insuranceCard';
import { saveStep } from './saveStep';

const CHECKS: Record<TPaymentMode, (tx: ITransaction, clientId: string) => Promise<void>> = {
    async insurance(tx, clientId) {
        if (missingSides(await readInsuranceCard(tx, clientId)).length > 0)
            throw new Refusal('insurance_card_required');
    },
    async self_pay(tx, clientId) {
        const { method, card } = await readBilling(tx, clientId);
        if (method === 'card' && !card) throw new Refusal('card_required');
    },
};

export function savePaymentChoice(call: TCall<'savePaymentChoice'>): Promise<TOwnIntake> {
    const clientId = call.caller.id;
    const { paymentMode } = call.body;

    return saveStep(call, 'payment', async (tx, care) => {
        await CHECKS[paymentMode](tx, clientId);
        if (paymentMode !== care.paymentMode) {
            tx.publish(toUser(clientId), { topic: 'billing' });
            if (isSubmitted(care.intakeStatus)) tellCoordinator(tx, 'insuranceChanged', clientId);
        }
        return { profile: { paymentMode } };
    });
}
