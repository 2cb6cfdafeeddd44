import type { TBilling } from '@leeward/core/payments/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, SkeletonList } from '@/components/feedback';
import { Card, RowGroup } from '@/components/ui';
import { useBilling } from '@/hooks/payments/useBilling';
import { toast } from '@/stores/toastStore';

import { CardForm } from './CardForm';
import { CardSheet } from './CardSheet';
import { PaymentMethodRow } from './PaymentMethodRow';

function PaymentMethod({ billing }: { billing: TBilling }): ReactElement {
    const { t } = useTranslation();
    const [isChanging, setIsChanging] = useState(false);
    const saySaved = (): void => toast.success(t('payments.cardSaved'));

    if (billing.cardTokenUrl && !billing.card) {
        return (
            <Card>
                <CardForm tokenUrl={billing.cardTokenUrl} onSaved={saySaved} />
            </Card>
        );
    }
    return (
        <>
            <RowGroup>
                <PaymentMethodRow billing={billing} onChange={() => setIsChanging(true)} />
            </RowGroup>
            <CardSheet billing={billing} isOpen={isChanging} onClose={() => setIsChanging(false)} onSaved={saySaved} />
        </>
    );
}

/** How the client pays: their card, the form when they have none, or the clinic's own bill. */
export function CardOnFile(): ReactElement {
    return (
        <QueryView query={useBilling()} isCompact skeleton={<SkeletonList rows={1} />}>
            {(billing) => <PaymentMethod billing={billing} />}
        </QueryView>
    );
}
