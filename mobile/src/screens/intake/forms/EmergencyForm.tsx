import { emergencyContactSchema } from '@leeward/core/intake/schemas';
import { spellPhone } from '@leeward/core/phone/phone';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField, Note } from '@/components/ui';
import { useIntakeForm } from '@/hooks/intake/useIntakeForm';
import { FormFrame, type IFormProps } from '@/screens/intake/frames/FormFrame';

import { NAME_INPUT } from './inputs';

export function EmergencyForm({ intake, wizard }: IFormProps): ReactElement {
    const { t } = useTranslation();
    const { emergencyName, emergencyRelationship, emergencyPhone } = intake;
    const { control, setFocus, ...form } = useIntakeForm({
        step: 'emergency',
        schema: emergencyContactSchema,
        saved: { emergencyName, emergencyRelationship, emergencyPhone: spellPhone(emergencyPhone) },
        wizard,
    });
    // Autofill would offer the client's own name and number.
    const someoneElse = { control, autoComplete: 'off' } as const;

    return (
        <FormFrame form={form} wizard={wizard}>
            <FormField
                name="emergencyName"
                label={t('intake.emergency.person')}
                enterKeyHint="next"
                onSubmitEditing={() => setFocus('emergencyPhone')}
                {...someoneElse}
                {...NAME_INPUT}
            />
            <FormField name="emergencyPhone" label={t('intake.emergency.phone')} inputMode="tel" {...someoneElse} />
            <FormField
                name="emergencyRelationship"
                label={t('intake.emergency.relationship')}
                placeholder={t('intake.emergency.relationshipExample')}
                isOptional
                {...someoneElse}
            />
            <Note icon={Lock} title={t('intake.emergency.privateTitle')}>
                {t('intake.emergency.private')}
            </Note>
        </FormFrame>
    );
}
