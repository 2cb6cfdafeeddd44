import type { TBilling } from '@leeward/core/payments/schemas';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';

interface IPaymentMethodRowProps {
    billing: TBilling;
    onChange: () => void;
    isLocked?: boolean;
}

export function PaymentMethodRow({
    billing: { method, card },
    onChange,
    isLocked,
}: IPaymentMethodRowProps): ReactElement {
    const { t } = useTranslation();
    const isOffline = useIsOffline();

    if (method === 'clinic') {
        return (
            <ListRow icon={ReceiptText} title={t('payments.billedByClinic')} subtitle={t('payments.noCardNeeded')} />
        );
    }
    if (!card) return <ListRow icon={CreditCard} title={t('payments.noCard')} />;

    const change = (
        <Button
            variant="link"
            label={t('payments.change')}
            accessibilityLabel={t('payments.changeCard')}
            isDisabled={isOffline || isLocked}
            onPress={onChange}
            className="-mr-1"
        />
    );
    return <ListRow icon={CreditCard} title={t('payments.cardEnding', card)} trailing={change} className="py-1" />;
}
