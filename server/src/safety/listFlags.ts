import { type IPage, type TPageQuery } from '@leeward/core/api/lists';
import { contactSchema, type TFlag, type TOnCallFlag } from '@leeward/core/safety/schemas';
import { toIso } from '@leeward/core/time/units';
import { and, desc, eq, getTableColumns, isNull, lt, lte, sql, type SQL } from 'drizzle-orm';

import { personOf, storedName, type TStoredName } from '@/accounts/names';
import { type TAddresses } from '@/accounts/notices';
import { clientProfiles, users } from '@/accounts/tables';
import { findAssignedProvider } from '@/charts/assignedProvider';
import { openRecord } from '@/intake/record';
import { sequenceBefore, toPage } from '@/platform/database/pages';
import { instantPlaceholder, prepared } from '@/platform/database/queries';
import { type ICall, type TCall, type TCaller } from '@/platform/http/call';

import { presentFlag } from './present';
import { safetyFlags, type TFlagRow } from './tables';

type TListedFlag = TFlagRow & TAddresses & { client: TStoredName };
type TFinder = (call: ICall<TCaller> & { query: TPageQuery }) => Promise<IPage<TListedFlag>>;

function openFlags(name: string, ...conditions: SQL[]): TFinder {
    const find = prepared(name, (db) =>
        db
            .select({
                ...getTableColumns(safetyFlags),
                client: storedName(users),
                email: users.email,
                phone: users.phone,
            })
            .from(safetyFlags)
            .innerJoin(users, eq(users.id, safetyFlags.clientId))
            .innerJoin(clientProfiles, eq(clientProfiles.userId, users.id))
            .where(
                and(
                    isNull(safetyFlags.acknowledgedAt),
                    lt(safetyFlags.sequence, sql.placeholder('before')),
                    ...conditions,
                ),
            )
            .orderBy(desc(safetyFlags.sequence))
            .limit(sql.placeholder('limit')),
    );

    return async ({ db, clock, caller, audit, query: { cursor, limit } }) => {
        const values = { callerId: caller.id, now: clock.now(), before: sequenceBefore(cursor), limit: limit + 1 };
        const page = toPage(await find(db).execute(values), limit, ({ sequence }) => [sequence]);
        for (const { clientId } of page.items) audit.clientIds.add(clientId);
        return page;
    };
}

const ofOwnClients = openFlags(
    'flags_of_provider',
    eq(clientProfiles.assignedProviderId, sql.placeholder('callerId')),
    isNull(users.deletedAt),
);

/** A client who deletes their account may still be in danger, so their open flag stays in these. */
const BY_SCOPE = {
    open: openFlags('open_flags'),
    escalated: openFlags('escalated_flags', lte(safetyFlags.escalatesAt, instantPlaceholder('now'))),
};

export async function listFlags(call: TCall<'listFlags'>): Promise<IPage<TFlag>> {
    const { items, nextCursor } = await ofOwnClients(call);
    return { items: items.map((flag) => presentFlag(call, flag, personOf(call, flag.client))), nextCursor };
}

export async function listEscalatedFlags(call: TCall<'listEscalatedFlags'>): Promise<IPage<TOnCallFlag>> {
    const { items, nextCursor } = await BY_SCOPE[call.query.scope](call);
    const flags = items.map(async (flag): Promise<TOnCallFlag> => {
        const provider = await findAssignedProvider(call, flag.clientId);
        const { answers } = await openRecord(call, flag.clientId);
        return {
            ...presentFlag(call, flag, personOf(call, flag.client)),
            provider: provider ? { id: provider.id, displayName: provider.displayName } : null,
            email: flag.email,
            contact: { ...contactSchema.parse(answers), phone: answers.phone || (flag.phone ?? '') },
            providerToldAt: toIso(flag.providerToldAt),
            onCallToldAt: toIso(flag.onCallToldAt),
        };
    });
    return { items: await Promise.all(flags), nextCursor };
}
