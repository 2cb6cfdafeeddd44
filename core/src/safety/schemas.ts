import { z } from 'zod';

import { personSchema } from '../accounts/schemas';
import { id, instant } from '../api/fields';
import { answer } from '../assessments/schemas';
import { intakeAnswersSchema } from '../intake/schemas';

/** PHQ-9 item 9, or crisis wording in the provider's thread or the care assistant's. */
export const FLAG_CAUSES = ['questionnaire', 'message', 'assistant'] as const;
export const ESCALATION_REASONS = ['no_provider', 'day_off', 'unreachable', 'unacknowledged'] as const;
export const ACKNOWLEDGERS = ['provider', 'operator'] as const;

export const flagSchema = z
    .object({
        id,
        client: personSchema,
        cause: z.enum(FLAG_CAUSES),
        raisedAt: instant,
        /** Set once the flag is the on-call clinician's too. */
        escalation: z.object({ at: instant, reason: z.enum(ESCALATION_REASONS) }).nullable(),
    })
    .meta({ id: 'SafetyFlag' });

export const chartFlagSchema = flagSchema.extend({
    acknowledgement: z.object({ at: instant, by: z.enum(ACKNOWLEDGERS) }).nullable(),
    /** Only for a questionnaire. */
    item: z
        .object({
            /** The highest that was chosen. */
            answer,
            /** Before `raisedAt` if the phone was offline. */
            answeredAt: instant,
            /** Null unless the client finished. */
            resultId: id.nullable(),
        })
        .nullable(),
});

export const contactSchema = intakeAnswersSchema.pick({
    legalName: true,
    phone: true,
    state: true,
    emergencyName: true,
    emergencyRelationship: true,
    emergencyPhone: true,
});

/** What the on-call clinician needs to reach the client, and no more of their record. */
export const onCallFlagSchema = flagSchema.extend({
    provider: personSchema.nullable(),
    email: z.string().nullable(),
    contact: contactSchema,
    /** When a mail server or the SMS gateway took each notice. */
    providerToldAt: instant.nullable(),
    onCallToldAt: instant.nullable(),
});

export type TFlagCause = (typeof FLAG_CAUSES)[number];
export type TEscalationReason = (typeof ESCALATION_REASONS)[number];
export type TFlag = z.infer<typeof flagSchema>;
export type TChartFlag = z.infer<typeof chartFlagSchema>;
export type TOnCallFlag = z.infer<typeof onCallFlagSchema>;
