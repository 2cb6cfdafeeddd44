import { type TOwnIntake } from '@leeward/core/intake/schemas';

import { readCare } from '@/accounts/care';
import { readCoveredStates } from '@/clinic/coveredStates';
import { readPrices } from '@/payments/billing';
import { type IContext } from '@/platform/context';

import { readInsuranceCard } from './insuranceCard';
import { readIntake } from './record';

export async function readOwnIntake(context: IContext, clientId: string): Promise<TOwnIntake> {
    const care = await readCare(context, clientId);
    const [intake, insuranceCard, coveredStates, insurance, selfPay] = await Promise.all([
        readIntake(context, clientId),
        readInsuranceCard(context, clientId),
        readCoveredStates(context),
        readPrices(context, { ...care, paymentMode: 'insurance' }),
        readPrices(context, { ...care, paymentMode: 'self_pay' }),
    ]);
    return {
        ...intake,
        insuranceCard,
        prices: { insurance, self_pay: selfPay },
        coveredStates,
        providerStates: care.licensedStates,
    };
}
