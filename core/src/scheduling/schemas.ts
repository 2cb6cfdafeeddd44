import { z } from 'zod';

import { hoursSchema } from './hours';
import { APPOINTMENT_TYPES, MAX_NOTE_LENGTH, MAX_STARS } from './policy';
import { personSchema, providerSummarySchema } from '../accounts/schemas';
import { calendarDate, cents, id, instant, prose } from '../api/fields';
import { paymentSchema } from '../payments/schemas';

export const APPOINTMENT_STATUSES = [
    'scheduled',
    'reschedule_proposed',
    'completed',
    'cancelled_client',
    'cancelled_provider',
    'no_show',
] as const;
export const PROPOSAL_STATUSES = ['pending', 'accepted', 'declined', 'expired'] as const;
export const COMPLETERS = ['provider', 'system'] as const;
export const HISTORY_ACTORS = ['client', 'provider', 'operator', 'system'] as const;
export const HISTORY_KINDS = [
    'booked',
    'moved',
    'cancelled',
    'proposed',
    'proposal_accepted',
    'proposal_declined',
    'proposal_withdrawn',
    'proposal_expired',
    'joined',
    'completed',
    'no_show',
    'rated',
    'charged',
    'refund_issued',
] as const;

export const appointmentType = z.enum(APPOINTMENT_TYPES);
export const note = prose(MAX_NOTE_LENGTH);
export const stars = z.int().min(1).max(MAX_STARS);

export const proposalSchema = z
    .object({
        id,
        appointmentId: id,
        proposedStartAt: instant,
        status: z.enum(PROPOSAL_STATUSES),
        expiresAt: instant,
        createdAt: instant,
    })
    .meta({ id: 'RescheduleProposal' });

export const proposalAnswerSchema = z.object({
    appointmentId: id,
    client: personSchema,
    outcome: z.enum(PROPOSAL_STATUSES).exclude(['pending']),
    /** Where the answer left the appointment. */
    startAt: instant,
    clientNote: z.string().nullable(),
});

export const appointmentSchema = z
    .object({
        id,
        clientId: id,
        providerId: id,
        client: personSchema,
        provider: providerSummarySchema,
        type: appointmentType,
        startAt: instant,
        durationMin: z.int(),
        status: z.enum(APPOINTMENT_STATUSES),
        videoChannel: z.string(),
        copayCents: cents,
        /** The charge that pays for the present time. */
        paymentId: id.nullable(),
        cancelledAt: instant.nullable(),
        completedAt: instant.nullable(),
        completedBy: z.enum(COMPLETERS).nullable(),
        clientJoined: z.boolean(),
        providerJoined: z.boolean(),
        isRated: z.boolean(),
        /** While one is pending. */
        proposal: proposalSchema.nullable(),
        /** While the client wants to hear of an earlier time; `startAt` is the one that opened, while it is free. */
        earlierAlert: z.object({ startAt: instant.nullable() }).nullable(),
    })
    .meta({ id: 'Appointment' });

export const ratingSchema = z
    .object({ id, appointmentId: id, stars, comment: z.string(), createdAt: instant })
    .meta({ id: 'SessionRating' });

const historyEntrySchema = z.object({
    sequence: z.int(),
    kind: z.enum(HISTORY_KINDS),
    actor: z.enum(HISTORY_ACTORS),
    at: instant,
    /** The time that was booked, moved to or proposed. */
    startAt: instant.nullable(),
    amountCents: cents.nullable(),
    /** A client's answer to a proposal, a note with a cancellation, or the reason for a refund. */
    note: z.string().nullable(),
});

export const activitySchema = z.object({
    /** Newest first, as `payments` is. */
    history: z.array(historyEntrySchema),
    payments: z.array(paymentSchema.extend({ isRefundable: z.boolean() })),
    rating: ratingSchema.nullable(),
});

export const slotsSchema = z.object({
    timeZone: z.string(),
    slots: z.array(instant),
    /** Each day asked for, and how many of `slots` start on it, so that the app needs no zone arithmetic. */
    days: z.array(z.object({ date: calendarDate, count: z.int() })),
});

export const availabilitySchema = hoursSchema.extend({
    version: z.int(),
    timeZone: z.string(),
    /** Coming appointments that these hours do not cover. They stand until someone changes them. */
    outside: z.array(appointmentSchema),
});

export type TAppointment = z.infer<typeof appointmentSchema>;
export type TAppointmentStatus = TAppointment['status'];
export type TProposal = z.infer<typeof proposalSchema>;
export type TProposalAnswer = z.infer<typeof proposalAnswerSchema>;
export type TRating = z.infer<typeof ratingSchema>;
export type THistoryEntry = z.infer<typeof historyEntrySchema>;
export type TActivity = z.infer<typeof activitySchema>;
export type TSlots = z.infer<typeof slotsSchema>;
export type TAvailability = z.infer<typeof availabilitySchema>;
