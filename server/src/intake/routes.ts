import { type intakeRoutes } from '@leeward/core/intake/routes';

import { type IFeature } from '@/platform/feature';

import { setCardSide } from './insuranceCard';
import { readOwnIntake } from './readOwnIntake';
import { saveAgreement } from './saveAgreement';
import { savePaymentChoice } from './savePaymentChoice';
import { savePersonalDetails } from './savePersonalDetails';
import { saveStep } from './saveStep';
import { submitIntake } from './submitIntake';
import { refusals } from './text';

export const intake: IFeature<typeof intakeRoutes> = {
    handlers: {
        getIntake: (call) => readOwnIntake(call, call.caller.id),
        savePersonalDetails,
        saveEmergencyContact: (call) => saveStep(call, 'emergency', () => ({ answers: call.body })),
        saveReasons: (call) => saveStep(call, 'reasons', () => ({ answers: call.body })),
        async saveCardSide(call) {
            await call.transaction((tx) => setCardSide(tx, call.caller.id, call.body.side, call.body.uploadId));
            return readOwnIntake(call, call.caller.id);
        },
        savePaymentChoice,
        saveAgreement,
        submitIntake,
    },
    refusals,
};
