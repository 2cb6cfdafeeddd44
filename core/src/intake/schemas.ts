import { z } from 'zod';

import { stateCode } from './states';
import { typedDate } from './typedDate';
import { INTAKE_STATUSES } from '../accounts/schemas';
import { instant, line, prose } from '../api/fields';
import { PAYMENT_MODES, priceListSchema } from '../payments/schemas';
import { phone } from '../phone/phone';

export const INTAKE_STEPS = ['personal', 'emergency', 'reasons', 'payment', 'consent', 'baseline'] as const;
export const CARD_SIDES = ['front', 'back'] as const;
export const REASONS = [
    'anxiety',
    'low_mood',
    'stress',
    'sleep',
    'relationships',
    'grief',
    'trauma',
    'life_change',
    'self_esteem',
    'focus',
    'eating',
    'substances',
    'other',
    'unsure',
] as const;

const MAX_NAME_LENGTH = 120;
export const MAX_REASON_NOTE_LENGTH = 2000;

/** Pasted text brings tabs, doubled spaces and invisible marks. Case and accents are the person's own. */
const tidyText = z.string('required').overwrite((text) =>
    text
        .normalize('NFC')
        .replace(/[\u200b\u200e\u200f\u202a-\u202e]/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
);
const wording = line(MAX_NAME_LENGTH).regex(/\p{L}/u, 'personName');
const name = tidyText.pipe(wording);
const nameOrNothing = tidyText
    .transform((text) => text || undefined)
    .pipe(wording.default(''))
    .default('');

export const personalDetailsSchema = z.object({
    legalName: name,
    preferredName: nameOrNothing,
    dateOfBirth: typedDate,
    /** For reaching the client. It signs nobody in. */
    phone,
    state: stateCode,
});

export const emergencyContactSchema = z.object({
    emergencyName: name,
    emergencyRelationship: nameOrNothing,
    emergencyPhone: phone,
});

export const reasonsSchema = z.object({
    reasons: z
        .array(z.enum(REASONS), 'reasons')
        .min(1, 'reasons')
        .max(REASONS.length)
        .transform((chosen) => REASONS.filter((reason) => chosen.includes(reason))),
    reasonNote: prose(MAX_REASON_NOTE_LENGTH).default(''),
});

export const paymentChoiceSchema = z.object({ paymentMode: z.enum(PAYMENT_MODES) });

const agreed = z.boolean('consent').refine(Boolean, 'consent');

export const agreementSchema = z.object({
    telehealth: agreed,
    privacy: agreed,
    /** Of the texts that were shown. */
    version: z.int().min(1),
});

/** An answer is empty until its step is saved. */
export const intakeAnswersSchema = z.object({
    legalName: z.string(),
    preferredName: z.string(),
    dateOfBirth: z.string(),
    phone: z.string(),
    state: z.string(),
    emergencyName: z.string(),
    emergencyRelationship: z.string(),
    emergencyPhone: z.string(),
    reasons: z.array(z.enum(REASONS)),
    reasonNote: z.string(),
});

export const intakeSchema = intakeAnswersSchema
    .extend({
        intakeStatus: z.enum(INTAKE_STATUSES),
        /** The furthest step that is open, from 0. */
        intakeStep: z.int(),
        paymentMode: z.enum(PAYMENT_MODES),
        consentVersion: z.int().nullable(),
        consentAt: instant.nullable(),
        submittedAt: instant.nullable(),
    })
    .meta({ id: 'Intake' });

export const insuranceCardSchema = z
    .object({
        frontImageUrl: z.string().nullable(),
        backImageUrl: z.string().nullable(),
        uploadedAt: instant.nullable(),
    })
    .meta({ id: 'InsuranceCard' });

/** The client's own view: their answers, and what the forms need beside them. */
export const ownIntakeSchema = intakeSchema.extend({
    insuranceCard: insuranceCardSchema,
    /** What this client would pay, either way. */
    prices: priceListSchema,
    /** Where at least one working provider is licensed. */
    coveredStates: z.array(z.string()),
    /** Where the client's own provider is licensed; null without one. */
    providerStates: z.array(z.string()).nullable(),
});

/** What the form of each step holds. The last step has none: its questionnaires are assessments like any other. */
export interface IStepValues {
    personal: z.input<typeof personalDetailsSchema>;
    emergency: z.input<typeof emergencyContactSchema>;
    reasons: z.input<typeof reasonsSchema>;
    payment: z.input<typeof paymentChoiceSchema>;
    consent: z.input<typeof agreementSchema>;
}

export type TFormStep = keyof IStepValues;
export type TIntakeStep = (typeof INTAKE_STEPS)[number];
export type TCardSide = (typeof CARD_SIDES)[number];
export type TReason = (typeof REASONS)[number];
export type TIntakeAnswers = z.infer<typeof intakeAnswersSchema>;
export type TIntake = z.infer<typeof intakeSchema>;
export type TInsuranceCard = z.infer<typeof insuranceCardSchema>;
export type TOwnIntake = z.infer<typeof ownIntakeSchema>;
