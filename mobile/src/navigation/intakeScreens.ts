import { AgreedTextsScreen } from '@/screens/intake/AgreedTextsScreen';
import {
    EmergencyContactScreen,
    NewConsentScreen,
    PaymentChoiceScreen,
    PersonalDetailsScreen,
} from '@/screens/intake/editScreens';

import type { IScreenSet } from './screenSet';

/** For going back to an intake that was sent, while waiting for a provider and ever after. */
export const intakeScreens: IScreenSet['stack'] = {
    PersonalDetails: { component: PersonalDetailsScreen, path: 'profile/details', title: 'intake.personal.name' },
    EmergencyContact: { component: EmergencyContactScreen, path: 'profile/emergency', title: 'intake.emergency.name' },
    PaymentChoice: { component: PaymentChoiceScreen, path: 'profile/insurance', title: 'intake.payment.name' },
    AgreedTexts: { component: AgreedTextsScreen, path: 'profile/consent', title: 'intake.consent.title' },
    NewConsent: { component: NewConsentScreen, path: 'profile/new-consent', title: 'intake.consent.name' },
};
