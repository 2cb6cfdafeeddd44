import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WithIntake } from './WithIntake';
import { FORMS } from './forms';

function EditScreen({ step }: { step: keyof typeof FORMS }): ReactElement {
    const { t } = useTranslation();
    const Form = FORMS[step];
    return <WithIntake title={t(`intake.${step}.name`)}>{(intake) => <Form intake={intake} />}</WithIntake>;
}

export const PersonalDetailsScreen = (): ReactElement => <EditScreen step="personal" />;
export const EmergencyContactScreen = (): ReactElement => <EditScreen step="emergency" />;
export const PaymentChoiceScreen = (): ReactElement => <EditScreen step="payment" />;
export const NewConsentScreen = (): ReactElement => <EditScreen step="consent" />;
