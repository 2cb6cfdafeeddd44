import { bookingBlockOf } from '@leeward/core/accounts/bookingBlock';
import { type IPage } from '@leeward/core/api/lists';
import { isSubmitted, SUBMITTED_STATUSES } from '@leeward/core/intake/progress';
import { type TClientEntry } from '@leeward/core/operator/schemas';
import { toIso } from '@leeward/core/time/units';
import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { nameOf, storedName } from '@/accounts/names';
import { clientProfiles, providerProfiles, users } from '@/accounts/tables';
import { intakes } from '@/intake/tables';
import { accountColumns, afterCursor } from '@/operator/accountLists';
import { type IContext } from '@/platform/context';
import { toPage } from '@/platform/database/pages';
import { type TCall } from '@/platform/http/call';
import { Refusal } from '@/platform/refusal';

const providers = alias(users, 'providers');
const signedUpAt = sql`${users.createdAt}`.mapWith(users.createdAt);
const waitingSince = sql`coalesce(${intakes.submittedAt}, ${users.createdAt})`.mapWith(users.createdAt);
const needsProvider = and(
    inArray(clientProfiles.intakeStatus, SUBMITTED_STATUSES),
    isNull(clientProfiles.dischargedAt),
    sql`(${clientProfiles.state} = any(${providerProfiles.licensedStates})) is not true`,
);

async function findClients(
    context: IContext,
    which: SQL | undefined,
    limit: number,
    arrivedAt = signedUpAt,
): Promise<IPage<TClientEntry>> {
    const rows = await context.db
        .select({
            account: accountColumns,
            name: storedName(users),
            profile: clientProfiles,
            provider: { id: providers.id, displayName: providers.displayName },
            licensedStates: providerProfiles.licensedStates,
            submittedAt: intakes.submittedAt,
            arrivedAt,
        })
        .from(users)
        .innerJoin(clientProfiles, eq(clientProfiles.userId, users.id))
        .leftJoin(intakes, eq(intakes.clientId, users.id))
        .leftJoin(providerProfiles, eq(providerProfiles.userId, clientProfiles.assignedProviderId))
        .leftJoin(providers, eq(providers.id, clientProfiles.assignedProviderId))
        .where(and(isNull(users.deletedAt), which))
        .orderBy(arrivedAt, users.id)
        .limit(limit + 1);

    const { items, nextCursor } = toPage(rows, limit, (row) => [row.arrivedAt, row.account.id]);
    return {
        items: items.map(({ account, name, profile, provider, licensedStates, submittedAt }) => ({
            ...account,
            displayName: nameOf(context, name),
            standing: isSubmitted(profile.intakeStatus)
                ? (bookingBlockOf({ ...profile, licensedStates }) ?? 'in_care')
                : 'in_intake',
            state: profile.state,
            provider,
            paymentMode: profile.paymentMode,
            copayCents: profile.copayCents,
            submittedAt: toIso(submittedAt),
        })),
        nextCursor,
    };
}

export async function listClients(call: TCall<'listClientsAsOperator'>): Promise<IPage<TClientEntry>> {
    const { scope, providerId, cursor, limit } = call.query;
    const arrivedAt = scope === 'waiting' ? waitingSince : signedUpAt;
    const which = and(
        scope === 'waiting' ? needsProvider : undefined,
        providerId ? eq(clientProfiles.assignedProviderId, providerId) : undefined,
        afterCursor(arrivedAt, cursor),
    );
    const page = await findClients(call, which, limit, arrivedAt);
    for (const { id } of page.items) call.audit.clientIds.add(id);
    return page;
}

export async function readClient(context: IContext, id: string): Promise<TClientEntry> {
    const [client] = (await findClients(context, eq(users.id, id), 1)).items;
    if (!client) throw new Refusal('not_found');
    return client;
}
