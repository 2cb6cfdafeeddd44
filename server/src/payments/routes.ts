import { type paymentRoutes } from '@leeward/core/payments/routes';

import { type IFeature } from '@/platform/feature';

import { readBilling } from './billing';
import { listPayments } from './listPayments';
import { sendRefundJob } from './openRefund';
import { saveCard } from './saveCard';
import { refusals } from './text';

export const payments: IFeature<typeof paymentRoutes> = {
    handlers: { getBilling: (call) => readBilling(call, call.caller.id), saveCard, listPayments },
    refusals,
    jobs: [sendRefundJob],
};
