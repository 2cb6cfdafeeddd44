import type { TBilling } from '@leeward/core/payments/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui';

import { CardForm } from './CardForm';

interface ICardSheetProps {
    billing: TBilling;
    isOpen: boolean;
    onClose: () => void;
    onSaved: () => void;
}

export function CardSheet({ billing, isOpen, onClose, onSaved }: ICardSheetProps): ReactElement | null {
    const { t } = useTranslation();
    if (!billing.cardTokenUrl) return null;
    return (
        <Sheet title={t(billing.card ? 'payments.changeCard' : 'payments.addCard')} isOpen={isOpen} onClose={onClose}>
            <CardForm
                tokenUrl={billing.cardTokenUrl}
                onSaved={() => {
                    onClose();
                    onSaved();
                }}
            />
        </Sheet>
    );
}
