import { z } from 'zod';

import { personSchema } from '../accounts/schemas';
import { cents, email, id, instant, line, timeZone } from '../api/fields';
import { consentTextsSchema, paragraphs } from '../clinic/schemas';
import { insuranceCardSchema, intakeAnswersSchema } from '../intake/schemas';
import { stateCode } from '../intake/states';
import { PAYMENT_MODES, priceListSchema, pricesSchema } from '../payments/schemas';
import { phone } from '../phone/phone';
import { APPOINTMENT_TYPES } from '../scheduling/policy';
import { LANGUAGES } from '../text/languages';

export const STANDINGS = ['in_intake', 'no_provider', 'state_not_covered', 'in_care', 'discharged'] as const;

export const clinicSetupSchema = z
    .object({
        name: line(80),
        phone,
        coordinatorEmail: email,
        onCallEmail: email.nullable(),
        onCallPhone: phone.nullable(),
        prices: priceListSchema,
        consent: consentTextsSchema,
    })
    .refine(({ onCallEmail, onCallPhone }) => onCallEmail ?? onCallPhone, { path: ['onCallEmail'], error: 'address' });

export const savedSetupSchema = clinicSetupSchema.safeExtend({ consentVersion: z.int() }).meta({ id: 'ClinicSetup' });

export const providerDetailsSchema = z.object({
    displayName: line(80),
    email,
    /** It signs them in too, and takes notices that their e-mail refuses. */
    phone: phone.nullable().optional(),
    credentials: line(40),
    licensedStates: z
        .array(stateCode)
        .min(1, 'required')
        .overwrite((states) => [...new Set(states)].sort()),
    bio: paragraphs(1000).optional(),
});

/** Once they are added, providers change their own zone in the app. */
export const newProviderSchema = providerDetailsSchema.extend({ timeZone });

const accountSchema = personSchema.extend({
    email: z.string().nullable(),
    phone: z.string().nullable(),
    timeZone: z.string(),
    language: z.enum(LANGUAGES),
});

export const providerEntrySchema = accountSchema
    .extend({
        credentials: z.string(),
        licensedStates: z.array(z.string()),
        bio: z.string(),
        clientCount: z.int(),
        hasWeeklyHours: z.boolean(),
        retiredAt: instant.nullable(),
    })
    .meta({ id: 'ProviderEntry' });

export const clientEntrySchema = accountSchema.extend({
    standing: z.enum(STANDINGS),
    state: z.string().nullable(),
    provider: personSchema.nullable(),
    paymentMode: z.enum(PAYMENT_MODES),
    copayCents: cents.nullable(),
    submittedAt: instant.nullable(),
});

/** What it takes to match and bill a client. Their own words and scores are for their provider alone. */
export const clientFileSchema = clientEntrySchema
    .extend({
        intake: intakeAnswersSchema.pick({ legalName: true, dateOfBirth: true, phone: true, reasons: true }),
        insuranceCard: insuranceCardSchema,
        prices: pricesSchema,
        /** What a reassignment or discharge would cancel. */
        comingAppointments: z.array(
            z.object({ id, type: z.enum(APPOINTMENT_TYPES), startAt: instant, refundCents: cents }),
        ),
    })
    .meta({ id: 'ClientFile' });

export const exportQuerySchema = z.object({
    from: instant.optional(),
    before: instant.optional(),
    clientId: id.optional(),
});

export type TStanding = (typeof STANDINGS)[number];
export type TClinicSetup = z.infer<typeof clinicSetupSchema>;
export type TSavedSetup = z.infer<typeof savedSetupSchema>;
export type TProviderEntry = z.infer<typeof providerEntrySchema>;
export type TClientEntry = z.infer<typeof clientEntrySchema>;
export type TClientFile = z.infer<typeof clientFileSchema>;
export type TExportQuery = z.infer<typeof exportQuerySchema>;
