import { type IPage } from '@leeward/core/api/lists';
import { type TProviderEntry } from '@leeward/core/operator/schemas';
import { toIso } from '@leeward/core/time/units';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { alias, QueryBuilder } from 'drizzle-orm/pg-core';

import { clientProfiles, providerProfiles, users } from '@/accounts/tables';
import { accountColumns, afterCursor } from '@/operator/accountLists';
import { type IContext } from '@/platform/context';
import { toPage } from '@/platform/database/pages';
import { type TCall } from '@/platform/http/call';
import { Refusal } from '@/platform/refusal';
import { availability } from '@/scheduling/tables';

const clients = alias(users, 'clients');

/** A row for each client whose account still exists. */
export const caseload = new QueryBuilder()
    .select({ providerId: clientProfiles.assignedProviderId, state: clientProfiles.state })
    .from(clientProfiles)
    .innerJoin(clients, and(eq(clients.id, clientProfiles.userId), isNull(clients.deletedAt)))
    .as('caseload');

async function findProviders({ db }: IContext, which: SQL | undefined, limit: number): Promise<IPage<TProviderEntry>> {
    const rows = await db
        .select({
            ...accountColumns,
            displayName: users.displayName,
            createdAt: users.createdAt,
            credentials: providerProfiles.credentials,
            licensedStates: providerProfiles.licensedStates,
            bio: providerProfiles.bio,
            clientCount: db.$count(sql`${caseload}`, eq(caseload.providerId, users.id)),
            hasWeeklyHours: sql<boolean>`coalesce(${availability.hours} -> 'blocks' <> '[]', false)`,
            retiredAt: providerProfiles.retiredAt,
        })
        .from(users)
        .innerJoin(providerProfiles, eq(providerProfiles.userId, users.id))
        .leftJoin(availability, eq(availability.providerId, users.id))
        .where(which)
        .orderBy(users.createdAt, users.id)
        .limit(limit + 1);
    const { items, nextCursor } = toPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
    return { items: items.map(({ createdAt, ...row }) => ({ ...row, retiredAt: toIso(row.retiredAt) })), nextCursor };
}

export function listProviders(call: TCall<'listProviders'>): Promise<IPage<TProviderEntry>> {
    return findProviders(call, afterCursor(users.createdAt, call.query.cursor), call.query.limit);
}

export async function readProvider(context: IContext, id: string): Promise<TProviderEntry> {
    const [provider] = (await findProviders(context, eq(users.id, id), 1)).items;
    if (!provider) throw new Refusal('not_found');
    return provider;
}

export async function readWorkingProvider(context: IContext, id: string): Promise<TProviderEntry> {
    const provider = await readProvider(context, id);
    if (provider.retiredAt) throw new Refusal('provider_retired', { provider: provider.displayName });
    return provider;
}
