import { APPOINTMENT_TYPES, type TAppointmentType } from '@leeward/core/scheduling/policy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionWords } from '@/components/appointments';
import { ChoiceCard, ChoiceGroup } from '@/components/ui';
import { useBilling } from '@/hooks/payments/useBilling';
import { useFormat } from '@/hooks/useFormat';

interface ITypeChoiceProps {
    value: TAppointmentType;
    onChange: (type: TAppointmentType) => void;
}

export function TypeChoice({ value, onChange }: ITypeChoiceProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const words = useSessionWords();
    const billing = useBilling().data;

    const priceOf = (type: TAppointmentType): string | undefined => {
        if (!billing) return undefined;
        const cents = billing.prices[type];
        return cents === 0
            ? t('payments.noCharge')
            : t(`payments.priceTag.${billing.paymentMode}`, { amount: format.money(cents) });
    };

    return (
        <ChoiceGroup label={t('booking.book.kind')} isRow>
            {APPOINTMENT_TYPES.map((type) => (
                <ChoiceCard
                    key={type}
                    title={words.type(type)}
                    subtitle={[words.length(type), priceOf(type)].filter(Boolean).join(' · ')}
                    isSelected={type === value}
                    onPress={() => onChange(type)}
                />
            ))}
        </ChoiceGroup>
    );
}
