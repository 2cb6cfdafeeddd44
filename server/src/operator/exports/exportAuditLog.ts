import { toIso } from '@leeward/core/time/units';
import { and, arrayContains, gt } from 'drizzle-orm';

import { auditLog } from '@/platform/audit/tables';
import { type TCall } from '@/platform/http/call';

import { BATCH_SIZE, sendCsv, within } from './csv';

/** An entry takes a line for each client that it names, so that a spreadsheet can filter by client. */
export async function exportAuditLog(call: TCall<'exportAuditLog'>): Promise<void> {
    const { db, query } = call;
    const onlyIds = query.clientId ? [query.clientId] : undefined;
    const chosen = and(within(query, auditLog.at), onlyIds && arrayContains(auditLog.clientIds, onlyIds));

    call.audit.clientIds = new Set(onlyIds);
    // Commits this export's own entry before any row leaves.
    await call.transaction(() => Promise.resolve());

    await sendCsv(call.response, {
        fileName: 'audit-log.csv',
        async rowsAfter(sequence: number) {
            const entries = await db
                .select()
                .from(auditLog)
                .where(and(chosen, gt(auditLog.sequence, sequence)))
                .orderBy(auditLog.sequence)
                .limit(BATCH_SIZE);
            return entries.flatMap(({ clientIds, ...entry }) =>
                (onlyIds ?? (clientIds.length > 0 ? clientIds : [''])).map((clientId) => ({ ...entry, clientId })),
            );
        },
        columns: {
            entry: (row) => row.sequence,
            at: (row) => toIso(row.at),
            actor_role: (row) => row.actorRole,
            actor_id: (row) => row.actorId,
            action: (row) => row.action,
            target_id: (row) => row.targetId,
            client_id: (row) => row.clientId,
        },
    });
}
