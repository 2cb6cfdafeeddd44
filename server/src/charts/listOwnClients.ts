import { type IPage } from '@leeward/core/api/lists';
import { type TClientSummary } from '@leeward/core/charts/schemas';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';

import { personOf, storedName } from '@/accounts/names';
import { clientProfiles, users } from '@/accounts/tables';
import { findLatestResults, presentResult } from '@/assessments/results';
import { readCursor, toPage } from '@/platform/database/pages';
import { prepared } from '@/platform/database/queries';
import { type TCall } from '@/platform/http/call';
import { clientCipher } from '@/platform/keys/clientKeys';

const cursorKey = z.tuple([z.uuid()]);

const caseload = prepared('caseload', (db) =>
    db
        .select(storedName(users))
        .from(clientProfiles)
        .innerJoin(users, eq(users.id, clientProfiles.userId))
        .where(
            and(
                eq(clientProfiles.assignedProviderId, sql.placeholder('providerId')),
                isNull(users.deletedAt),
                sql`(${sql.placeholder('after')}::uuid is null or ${users.id} > ${sql.placeholder('after')})`,
            ),
        )
        .orderBy(users.id)
        .limit(sql.placeholder('limit')),
);

export async function listOwnClients(call: TCall<'listOwnClients'>): Promise<IPage<TClientSummary>> {
    const { cursor, limit } = call.query;
    const after = cursor === undefined ? null : readCursor(cursor, cursorKey)[0];
    const rows = await caseload(call.db).execute({ providerId: call.caller.id, after, limit: limit + 1 });
    const { items, nextCursor } = toPage(rows, limit, ({ id }) => [id]);
    const clientIds = items.map(({ id }) => id);
    for (const id of clientIds) call.audit.clientIds.add(id);

    const latest = await findLatestResults(call, clientIds);
    const summaries = items.map(async (client): Promise<TClientSummary> => {
        const cipher = await clientCipher(call, client.id, 'record');
        const scores = latest
            .filter(({ clientId }) => clientId === client.id)
            .map((result) => presentResult(result, cipher))
            .map(({ instrument, score, band, takenAt }) => ({ instrument, score, band, takenAt }));
        return { ...personOf(call, client), scores };
    });
    return { items: await Promise.all(summaries), nextCursor };
}
