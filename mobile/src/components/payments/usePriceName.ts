import { useTranslation } from 'react-i18next';

import { useBilling } from '@/hooks/payments/useBilling';

/** What this client's price is called, inside a sentence and as a label. Only an insured client has a "copay". */
export function usePriceName(): { price: string; label: string } {
    const { t } = useTranslation();
    const mode = useBilling().data?.paymentMode ?? 'self_pay';
    return { price: t(`payments.price.${mode}`), label: t(`payments.priceLabel.${mode}`) };
}
