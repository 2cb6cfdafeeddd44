import { type THours } from '@leeward/core/scheduling/hours';
import { APPOINTMENT_TYPES } from '@leeward/core/scheduling/policy';
import {
    APPOINTMENT_STATUSES,
    COMPLETERS,
    HISTORY_ACTORS,
    HISTORY_KINDS,
    PROPOSAL_STATUSES,
} from '@leeward/core/scheduling/schemas';
import { sql } from 'drizzle-orm';
import { bigint, index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { users } from '@/accounts/tables';
import { bytes, instant } from '@/platform/database/columns';

/** Hours are always read and replaced whole, so they are one value. */
export const availability = pgTable('availability', {
    providerId: uuid()
        .primaryKey()
        .references(() => users.id),
    hours: jsonb().$type<THours>().notNull(),
    /** Rises with each change. */
    version: integer().notNull().default(1),
});

export const appointments = pgTable(
    'appointments',
    {
        id: uuid().primaryKey(),
        clientId: uuid()
            .notNull()
            .references(() => users.id),
        providerId: uuid()
            .notNull()
            .references(() => users.id),
        type: text({ enum: APPOINTMENT_TYPES }).notNull(),
        startAt: instant().notNull(),
        status: text({ enum: APPOINTMENT_STATUSES }).notNull().default('scheduled'),
        /** Rises when the time changes or is given up. It is the calendar SEQUENCE, and it outdates reminders. */
        revision: integer().notNull().default(0),
        videoChannel: uuid().notNull().defaultRandom(),
        copayCents: integer().notNull(),
        paymentId: uuid(),
        clientJoinedAt: instant(),
        providerJoinedAt: instant(),
        /** When the provider ended the call, which can be after the clock completed the appointment. */
        endedAt: instant(),
        completedAt: instant(),
        completedBy: text({ enum: COMPLETERS }),
        cancelledAt: instant(),
    },
    (table) => [
        index('appointments_client').on(table.clientId, table.startAt, table.id),
        index('appointments_provider').on(table.providerId, table.startAt, table.id),
    ],
);

/**
 * Every hold on anyone's time. Exclusion constraints, which the schema builder cannot express and a migration adds,
 * refuse an overlap for a provider or a client, except between claims of one appointment.
 */
export const timeClaims = pgTable(
    'time_claims',
    {
        /** A booking that is being paid for has its id before it has a row. */
        appointmentId: uuid().notNull(),
        kind: text({ enum: ['appointment', 'proposal', 'payment'] }).notNull(),
        clientId: uuid()
            .notNull()
            .references(() => users.id),
        providerId: uuid()
            .notNull()
            .references(() => users.id),
        type: text({ enum: APPOINTMENT_TYPES }).notNull(),
        startAt: instant().notNull(),
        endAt: instant().notNull(),
        /** A proposal's claim stops counting at this instant, whether or not anything has removed it. */
        expiresAt: instant(),
    },
    (table) => [
        primaryKey({ columns: [table.appointmentId, table.kind] }),
        index('time_claims_client').on(table.clientId),
        index('time_claims_provider').on(table.providerId),
    ],
);

export const proposals = pgTable(
    'proposals',
    {
        id: uuid().primaryKey(),
        appointmentId: uuid()
            .notNull()
            .references(() => appointments.id, { onDelete: 'cascade' }),
        proposedStartAt: instant().notNull(),
        status: text({ enum: PROPOSAL_STATUSES }).notNull().default('pending'),
        expiresAt: instant().notNull(),
        createdAt: instant().notNull(),
    },
    (table) => [
        uniqueIndex('proposals_one_pending')
            .on(table.appointmentId)
            .where(sql`${table.status} = 'pending'`),
    ],
);

export const history = pgTable(
    'appointment_history',
    {
        sequence: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
        appointmentId: uuid()
            .notNull()
            .references(() => appointments.id, { onDelete: 'cascade' }),
        kind: text({ enum: HISTORY_KINDS }).notNull(),
        actor: text({ enum: HISTORY_ACTORS }).notNull(),
        at: instant().notNull(),
        startAt: instant(),
        amountCents: integer(),
        /** Under the record key. */
        sealedNote: bytes(),
    },
    (table) => [index('appointment_history_appointment').on(table.appointmentId)],
);

export const ratings = pgTable('ratings', {
    id: uuid().primaryKey(),
    appointmentId: uuid()
        .notNull()
        .unique('ratings_one_per_appointment')
        .references(() => appointments.id, { onDelete: 'cascade' }),
    stars: integer().notNull(),
    /** Under the record key. */
    sealedComment: bytes().notNull(),
    createdAt: instant().notNull(),
});

export const earlierAlerts = pgTable(
    'earlier_alerts',
    {
        appointmentId: uuid()
            .primaryKey()
            .references(() => appointments.id, { onDelete: 'cascade' }),
        providerId: uuid().notNull(),
        /** The earlier starts that were free at the last look. Only one that is not among them is news. */
        knownStarts: jsonb().$type<number[]>().notNull(),
        offeredStartAt: instant(),
    },
    (table) => [index('earlier_alerts_provider').on(table.providerId)],
);

export type TAppointmentRow = typeof appointments.$inferSelect;
export type TProposalRow = typeof proposals.$inferSelect;
export type TClaimRow = typeof timeClaims.$inferSelect;
