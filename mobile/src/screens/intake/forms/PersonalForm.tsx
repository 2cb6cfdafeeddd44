import { ageFault } from '@leeward/core/intake/age';
import { isTurnedAway } from '@leeward/core/intake/progress';
import { personalDetailsSchema } from '@leeward/core/intake/schemas';
import { typedDate } from '@leeward/core/intake/typedDate';
import { spellPhone } from '@leeward/core/phone/phone';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/ui';
import { useIntakeForm } from '@/hooks/intake/useIntakeForm';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useUser';
import { FormFrame, type IFormProps } from '@/screens/intake/frames/FormFrame';

import { BirthDateField } from './BirthDateField';
import { StateField } from './StateField';
import { NAME_INPUT } from './inputs';

export function PersonalForm({ intake, wizard }: IFormProps): ReactElement {
    const { t } = useTranslation();
    const signInPhone = useUser().phone ?? '';
    const today = useFormat().dateOf(useNow());
    const { control, setFocus, ...form } = useIntakeForm({
        step: 'personal',
        schema: personalDetailsSchema,
        saved: {
            legalName: intake.legalName,
            preferredName: intake.preferredName,
            dateOfBirth: intake.dateOfBirth,
            phone: spellPhone(intake.phone || signInPhone),
            state: intake.state,
        },
        wizard,
    });

    // These two are said as soon as they are known, so that nobody fills in the rest for nothing.
    const [typedBirth, state] = useWatch({ control, name: ['dateOfBirth', 'state'] });
    const { data: dateOfBirth } = typedDate.safeParse(typedBirth);
    const birthFault = dateOfBirth ? ageFault(dateOfBirth, today) : null;
    const isUnserved = state !== '' && isTurnedAway(state, intake);

    return (
        <FormFrame form={form} wizard={wizard} isBlocked={birthFault !== null || isUnserved}>
            <FormField
                control={control}
                name="legalName"
                label={t('intake.personal.legalName')}
                autoComplete="name"
                enterKeyHint="next"
                onSubmitEditing={() => setFocus('dateOfBirth')}
                {...NAME_INPUT}
            />
            <BirthDateField control={control} today={today} fault={birthFault} />
            <StateField control={control} intake={intake} isUnserved={isUnserved} />
            <FormField
                control={control}
                name="phone"
                label={t('intake.personal.phone')}
                inputMode="tel"
                autoComplete="tel"
            />
            <FormField
                control={control}
                name="preferredName"
                label={t('intake.personal.preferredName')}
                isOptional
                autoComplete="nickname"
                {...NAME_INPUT}
            />
        </FormFrame>
    );
}
