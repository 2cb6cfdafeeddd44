import { z } from 'zod';

import {
    agreementSchema,
    CARD_SIDES,
    emergencyContactSchema,
    ownIntakeSchema,
    paymentChoiceSchema,
    personalDetailsSchema,
    reasonsSchema,
} from './schemas';
import { id } from '../api/fields';
import { type TRouteTable } from '../api/route';

const OWN_INTAKE = { roles: ['client'], audited: true, reply: ownIntakeSchema } as const;

export const intakeRoutes = {
    getIntake: { ...OWN_INTAKE, method: 'get', path: '/intake', summary: 'Read the client’s own intake' },
    savePersonalDetails: {
        ...OWN_INTAKE,
        method: 'put',
        path: '/intake/personal',
        summary: 'Save the client’s name, date of birth, phone and state',
        body: personalDetailsSchema,
    },
    saveEmergencyContact: {
        ...OWN_INTAKE,
        method: 'put',
        path: '/intake/emergency',
        summary: 'Save the emergency contact',
        body: emergencyContactSchema,
    },
    saveReasons: {
        ...OWN_INTAKE,
        method: 'put',
        path: '/intake/reasons',
        summary: 'Save the reasons for care',
        body: reasonsSchema,
    },
    saveCardSide: {
        ...OWN_INTAKE,
        method: 'patch',
        path: '/intake/insurance-card',
        summary: 'Make an upload the front or back of the insurance card',
        body: z.object({ side: z.enum(CARD_SIDES), uploadId: id }),
    },
    savePaymentChoice: {
        ...OWN_INTAKE,
        method: 'put',
        path: '/intake/payment',
        summary: 'Choose insurance or self-pay',
        body: paymentChoiceSchema,
    },
    saveAgreement: {
        ...OWN_INTAKE,
        method: 'put',
        path: '/intake/consent',
        summary: 'Agree to the telehealth consent and the privacy notice',
        body: agreementSchema,
    },
    submitIntake: {
        ...OWN_INTAKE,
        method: 'post',
        path: '/intake/submit',
        summary: 'Send the finished intake to the coordinator; a repeat changes nothing',
    },
} as const satisfies TRouteTable;
