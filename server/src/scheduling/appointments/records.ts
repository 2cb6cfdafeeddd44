/** Reads appointments as they are stored. `access.ts` adds who may see them, and what the clock has changed since. */

import { type TRole } from '@leeward/core/accounts/schemas';
import { type IAppointmentState, OPEN_STATUSES } from '@leeward/core/scheduling/states';
import { and, eq, getTableColumns, gt, inArray, isNotNull, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { storedName, type TStoredName } from '@/accounts/names';
import { clientProfiles, providerProfiles, users } from '@/accounts/tables';
import { type IContext } from '@/platform/context';
import { type TDb } from '@/platform/database/database';
import { instantPlaceholder, prepared } from '@/platform/database/queries';
import {
    appointments,
    earlierAlerts,
    proposals,
    ratings,
    type TAppointmentRow,
    type TProposalRow,
} from '@/scheduling/tables';

export interface IAppointmentRecord extends TAppointmentRow, IAppointmentState {
    client: TStoredName;
    providerName: string;
    credentials: string;
    proposal: TProposalRow | null;
    earlierAlert: { offeredStartAt: number | null } | null;
}

interface IParticipant {
    id: string;
    role: TRole;
}

interface IAppointmentRange {
    /** The list starts after this start and id, and ends before `until`. */
    after: [startAt: number, id: string];
    until: number;
    clientId: string | null;
    limit: number | null;
}

export const LOWEST_ID = '00000000-0000-0000-0000-000000000000';
export const END_OF_TIME = Date.UTC(9999, 0);

type TFinder = (db: TDb, values: Record<string, unknown>) => Promise<IAppointmentRecord[]>;

const clients = alias(users, 'clients');
const providers = alias(users, 'providers');

function finder(name: string, ...conditions: SQL[]): TFinder {
    const query = prepared(name, (db) =>
        db
            .select({
                ...getTableColumns(appointments),
                clientJoined: sql<boolean>`${isNotNull(appointments.clientJoinedAt)}`,
                providerJoined: sql<boolean>`${isNotNull(appointments.providerJoinedAt)}`,
                isRated: sql<boolean>`${isNotNull(ratings.id)}`,
                client: storedName(clients),
                providerName: providers.displayName,
                credentials: providerProfiles.credentials,
                proposal: proposals,
                earlierAlert: {
                    appointmentId: earlierAlerts.appointmentId,
                    offeredStartAt: earlierAlerts.offeredStartAt,
                },
            })
            .from(appointments)
            .innerJoin(clients, eq(clients.id, appointments.clientId))
            .innerJoin(providers, eq(providers.id, appointments.providerId))
            .innerJoin(providerProfiles, eq(providerProfiles.userId, appointments.providerId))
            .leftJoin(
                proposals,
                and(eq(proposals.appointmentId, appointments.id), sql`${proposals.status} = 'pending'`),
            )
            .leftJoin(ratings, eq(ratings.appointmentId, appointments.id))
            .leftJoin(earlierAlerts, eq(earlierAlerts.appointmentId, appointments.id))
            .where(and(isNull(clients.deletedAt), ...conditions))
            .orderBy(appointments.startAt, appointments.id)
            .limit(sql.placeholder('limit')),
    );
    return (db, values) => query(db).execute({ limit: null, ...values });
}

const isStillAssigned = sql`exists (
    select from ${clientProfiles}
    where ${clientProfiles.userId} = ${appointments.clientId}
        and ${clientProfiles.assignedProviderId} = ${appointments.providerId}
)`;

function finderByRole(name: string, ...conditions: SQL[]): Record<TRole, TFinder> {
    return {
        client: finder(`${name}_of_client`, eq(appointments.clientId, sql.placeholder('userId')), ...conditions),
        provider: finder(
            `${name}_of_provider`,
            eq(appointments.providerId, sql.placeholder('userId')),
            isStillAssigned,
            ...conditions,
        ),
    };
}

const byId = finder('appointment', eq(appointments.id, sql.placeholder('id')));

const coming = finderByRole(
    'coming_appointments',
    gt(appointments.startAt, instantPlaceholder('now')),
    inArray(appointments.status, OPEN_STATUSES),
);

const inRange = finderByRole(
    'appointments',
    sql`(${appointments.startAt}, ${appointments.id}) > (${instantPlaceholder('afterStart')}, ${sql.placeholder('afterId')})`,
    lt(appointments.startAt, instantPlaceholder('until')),
    sql`(${sql.placeholder('clientId')}::uuid is null or ${appointments.clientId} = ${sql.placeholder('clientId')})`,
);

export async function findAppointment({ db }: IContext, id: string): Promise<IAppointmentRecord | undefined> {
    return (await byId(db, { id }))[0];
}

/** Those that had not started by `now`, and have not been given up. */
export function findComing(
    { db, clock }: IContext,
    { id, role }: IParticipant,
    now = clock.now(),
): Promise<IAppointmentRecord[]> {
    return coming[role](db, { userId: id, now });
}

export function findInRange(
    { db }: IContext,
    { id, role }: IParticipant,
    { after, ...range }: IAppointmentRange,
): Promise<IAppointmentRecord[]> {
    return inRange[role](db, { ...range, userId: id, afterStart: after[0], afterId: after[1] });
}

export function findAll(context: IContext, participant: IParticipant): Promise<IAppointmentRecord[]> {
    return findInRange(context, participant, {
        after: [0, LOWEST_ID],
        until: END_OF_TIME,
        clientId: null,
        limit: null,
    });
}
