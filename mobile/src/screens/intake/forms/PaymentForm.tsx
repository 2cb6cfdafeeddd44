import { missingSides } from '@leeward/core/intake/progress';
import { paymentChoiceSchema } from '@leeward/core/intake/schemas';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CardOnFile } from '@/components/payments';
import { ChoiceCard, ChoiceGroup, Hint } from '@/components/ui';
import { useIntakeForm } from '@/hooks/intake/useIntakeForm';
import { useBilling } from '@/hooks/payments/useBilling';
import { useFormat } from '@/hooks/useFormat';
import { FormFrame, type IFormProps } from '@/screens/intake/frames/FormFrame';
import { InsuranceCard } from '@/screens/intake/insurance/InsuranceCard';

export function PaymentForm({ intake, wizard }: IFormProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const { data: billing } = useBilling();
    const { control, ...form } = useIntakeForm({
        step: 'payment',
        schema: paymentChoiceSchema,
        saved: { paymentMode: intake.paymentMode },
        wizard,
    });
    const { value: mode, onChange: choose } = useController({ control, name: 'paymentMode' }).field;
    const isInsured = mode === 'insurance';
    const isBilled = billing?.method === 'clinic';
    const isReady = isInsured ? missingSides(intake.insuranceCard).length === 0 : isBilled || !!billing?.card;
    const { therapy50, checkin25 } = intake.prices[mode];

    return (
        <FormFrame form={form} wizard={wizard} isBlocked={!isReady}>
            <ChoiceGroup label={t('intake.payment.title')} isRow>
                <ChoiceCard
                    title={t('intake.payment.modes.insurance')}
                    subtitle={t('intake.payment.usePlan')}
                    isSelected={isInsured}
                    onPress={() => choose('insurance')}
                />
                <ChoiceCard
                    title={t('intake.payment.modes.self_pay')}
                    subtitle={t(isBilled ? 'intake.payment.billed' : 'intake.payment.byCard')}
                    isSelected={!isInsured}
                    onPress={() => choose('self_pay')}
                />
            </ChoiceGroup>
            <Hint icon={Receipt} className="-my-1">
                {t(`intake.payment.prices.${mode}`, {
                    therapy: format.money(therapy50),
                    checkIn: format.money(checkin25),
                })}
            </Hint>
            {isInsured ? <InsuranceCard card={intake.insuranceCard} /> : <CardOnFile />}
        </FormFrame>
    );
}
