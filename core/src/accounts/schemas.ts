import { z } from 'zod';

import { id, instant, line } from '../api/fields';
import { LANGUAGES } from '../text/languages';

export const ROLES = ['client', 'provider'] as const;
export const INTAKE_STATUSES = ['not_started', 'in_progress', 'submitted', 'complete'] as const;

/** Why a client cannot book. Each is a refusal code too. */
export const BOOKING_BLOCKS = ['no_provider', 'discharged', 'state_not_covered'] as const;

/** What a user can choose not to hear about. Changes to appointments and safety flags are always sent. */
export const notificationsSchema = z.object({
    reminders: z.boolean(),
    messages: z.boolean(),
    questionnaires: z.boolean(),
});

export const displayName = line(100);
export const personSchema = z.object({ id, displayName: z.string() });
export const providerSummarySchema = personSchema.extend({ credentials: z.string() });

export const userSchema = personSchema
    .extend({
        role: z.enum(ROLES),
        email: z.string().nullable(),
        phone: z.string().nullable(),
        timeZone: z.string(),
        language: z.enum(LANGUAGES),
        /** Until it is, the language is that of the phone that was used last. */
        isLanguageChosen: z.boolean(),
        notifications: notificationsSchema,
        createdAt: instant,
        /** The clinic has changed its consent texts since this client agreed to them. */
        isConsentOutdated: z.boolean(),
        /** This and the fields below are null for a provider. */
        intakeStatus: z.enum(INTAKE_STATUSES).nullable(),
        provider: providerSummarySchema.extend({ bio: z.string() }).nullable(),
        bookingBlock: z.enum(BOOKING_BLOCKS).nullable(),
    })
    .meta({ id: 'User' });

export type TRole = (typeof ROLES)[number];
export type TIntakeStatus = (typeof INTAKE_STATUSES)[number];
export type TBookingBlock = (typeof BOOKING_BLOCKS)[number];
export type TNotifications = z.infer<typeof notificationsSchema>;
export type TNoticeTopic = keyof TNotifications;
export type TProviderSummary = z.infer<typeof providerSummarySchema>;
export type TUser = z.infer<typeof userSchema>;
