import { randomUUID } from 'node:crypto';

import { CARD_SIDES, INTAKE_STEPS, type IStepValues, type TIntakeStep } from '@leeward/core/intake/schemas';
import { createClient } from '@leeward/server/accounts/createAccount';
import { inTransaction } from '@leeward/server/platform/transaction';

import { type TestClinic, type TPerson } from './TestClinic';
import { type TApi } from './api';
import { uploadPhoto } from './images';

export const ANSWERS = {
    personal: { legalName: 'Noor Haddad', dateOfBirth: '1990-03-14', phone: '+12125550142', state: 'NY' },
    emergency: { emergencyName: 'Rami Haddad', emergencyRelationship: 'Brother', emergencyPhone: '+12125550177' },
    reasons: { reasons: ['anxiety', 'sleep'], reasonNote: 'I can’t switch off at night.' },
} satisfies Partial<IStepValues>;

const STEPS: Record<TIntakeStep, (client: TApi) => Promise<unknown>> = {
    personal: (client) => client.savePersonalDetails({ body: ANSWERS.personal }),
    emergency: (client) => client.saveEmergencyContact({ body: ANSWERS.emergency }),
    reasons: (client) => client.saveReasons({ body: ANSWERS.reasons }),
    async payment(client) {
        for (const side of CARD_SIDES)
            await client.saveCardSide({ body: { side, uploadId: (await uploadPhoto(client)).id } });
        await client.savePaymentChoice({ body: { paymentMode: 'insurance' } });
    },
    async consent(client) {
        const { version } = await client.getConsent();
        await client.saveAgreement({ body: { telehealth: true, privacy: true, version } });
    },
    async baseline(client) {
        await client.submitAssessment({ body: { instrument: 'PHQ9', answers: [1, 1, 2, 1, 0, 1, 1, 0, 0] } });
        await client.submitAssessment({ body: { instrument: 'GAD7', answers: [2, 2, 1, 1, 1, 1, 1] } });
        await client.submitIntake();
    },
};

/** Someone who has only just signed up. */
export async function newcomer(clinic: TestClinic, timeZone = 'America/New_York'): Promise<TPerson> {
    const email = `newcomer-${randomUUID()}@example.com`;
    const id = await inTransaction(clinic.context, (tx) => createClient(tx, { email, timeZone }));
    return clinic.as({ id, email });
}

/** Goes through the intake as a New Yorker: all of it, or up to the named step. */
export async function fillIntake(client: TApi, stopAt?: TIntakeStep): Promise<void> {
    for (const step of INTAKE_STEPS) {
        if (step === stopAt) return;
        await STEPS[step](client);
    }
}
