import type { TPayment } from '@leeward/core/payments/schemas';
import { MAX_NOTE_LENGTH } from '@leeward/core/scheduling/policy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DictationField } from '@/components/dictation';
import { FailureNote } from '@/components/feedback';
import { Button, Sheet, Text } from '@/components/ui';
import { useRefundCharge } from '@/hooks/appointments/useOutcomes';
import { useFormat } from '@/hooks/useFormat';
import { useIsOffline } from '@/hooks/useIsOffline';
import { toast } from '@/stores/toastStore';

interface IRefundSheetProps {
    charge: TPayment;
    clientName: string;
    isOpen: boolean;
    onClose: () => void;
}

export function RefundSheet({ charge, clientName: name, isOpen, onClose }: IRefundSheetProps): ReactElement {
    const { t } = useTranslation();
    const amount = useFormat().money(charge.amountCents);
    const isOffline = useIsOffline();
    const refund = useRefundCharge();
    const [reason, setReason] = useState('');

    const onSuccess = (): void => {
        toast.success(t('provider.refund.done', { amount }));
        onClose();
    };

    return (
        <Sheet
            title={t('provider.refund.title', { amount, name })}
            isOpen={isOpen}
            onClose={onClose}
            isDismissable={!refund.isPending}
        >
            <Text tone="muted" className="px-1">
                {t(`provider.refund.${charge.method}`)}
            </Text>
            <DictationField
                label={t('provider.refund.reason')}
                hint={t('provider.refund.reasonHint', { name })}
                value={reason}
                onChangeText={setReason}
                maxLength={MAX_NOTE_LENGTH}
                editable={!refund.isPending}
            />
            <FailureNote error={refund.error} />
            <Button
                label={t('provider.refund.action', { amount })}
                isBusy={refund.isPending}
                isDisabled={reason.trim() === '' || isOffline}
                onPress={() => refund.mutate({ id: charge.id, reason }, { onSuccess })}
            />
        </Sheet>
    );
}
