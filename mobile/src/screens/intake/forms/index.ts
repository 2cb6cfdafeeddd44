import { ConsentForm } from './ConsentForm';
import { EmergencyForm } from './EmergencyForm';
import { PaymentForm } from './PaymentForm';
import { PersonalForm } from './PersonalForm';
import { ReasonsForm } from './ReasonsForm';

/** The forms that work with or without the wizard around them. */
export const FORMS = {
    personal: PersonalForm,
    emergency: EmergencyForm,
    reasons: ReasonsForm,
    payment: PaymentForm,
    consent: ConsentForm,
};
