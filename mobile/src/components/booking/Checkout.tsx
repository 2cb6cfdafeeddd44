import type { TBilling } from '@leeward/core/payments/schemas';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/feedback';
import { CardSheet, PaymentMethodRow } from '@/components/payments';
import { Button, type IButtonProps, RowGroup, Skeleton, ValueRow } from '@/components/ui';
import type { IConfirmation } from '@/hooks/appointments/useConfirmation';
import { useBilling } from '@/hooks/payments/useBilling';
import { useFormat } from '@/hooks/useFormat';
import { useIsOffline } from '@/hooks/useIsOffline';

import { ConfirmNotice } from './ConfirmNotice';
import { useTermWords } from './useTermWords';

interface ICheckoutProps {
    purpose: 'book' | 'move';
    chargeCents: number;
    confirmation: IConfirmation;
    /** The terms, which stand between the price and the button. */
    children: ReactNode;
}

function PriceAndButton({
    purpose,
    chargeCents,
    confirmation,
    billing,
    children,
}: ICheckoutProps & { billing: TBilling }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const words = useTermWords(chargeCents);
    const isOffline = useIsOffline();
    const [isCardOpen, setIsCardOpen] = useState(false);
    const { isPending, isGone, error, confirm, close, clearError } = confirmation;

    const openCard = (): void => setIsCardOpen(true);
    const isByCard = chargeCents > 0 && billing.method === 'card';
    const isDeclined = !isGone && error?.code === 'card_declined';

    const nextStep = (): IButtonProps => {
        if (isGone) return { label: t('booking.pickAnother'), onPress: close, isDisabled: false };
        if (isByCard && !billing.card) return { label: t('payments.addCard'), onPress: openCard };
        if (isDeclined) return { label: t('booking.anotherCard'), onPress: openCard };
        return { label: t(`booking.${purpose}.${isByCard ? 'confirmAndPay' : 'confirm'}`, words), onPress: confirm };
    };

    return (
        <>
            {chargeCents > 0 && !isGone && (
                <RowGroup variant="plain" className="-my-1 px-1">
                    <ValueRow
                        label={isByCard ? t('booking.chargedNow', words) : words.label}
                        value={format.exactMoney(chargeCents)}
                        isStrong
                    />
                    <PaymentMethodRow billing={billing} isLocked={isPending} onChange={openCard} />
                </RowGroup>
            )}
            {!isGone && children}
            <ConfirmNotice confirmation={confirmation} />
            <Button isBusy={isPending} isDisabled={isOffline} {...nextStep()} />
            {isDeclined && (
                <Button variant="ghost" label={t('booking.sameCard')} isDisabled={isOffline} onPress={confirm} />
            )}
            <CardSheet
                billing={billing}
                isOpen={isCardOpen}
                onClose={() => setIsCardOpen(false)}
                onSaved={clearError}
            />
        </>
    );
}

/** The end of a confirm sheet. Nothing can be confirmed until the price and the way of paying are on screen. */
export function Checkout(props: ICheckoutProps): ReactElement {
    return (
        <QueryView query={useBilling()} skeleton={<Skeleton className="h-56 rounded-panel" />}>
            {(billing) => <PriceAndButton billing={billing} {...props} />}
        </QueryView>
    );
}
