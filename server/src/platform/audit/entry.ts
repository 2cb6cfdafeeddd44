import { type TCallerRole } from '@leeward/core/api/route';
import { sql } from 'drizzle-orm';

import { type IContext } from '@/platform/context';
import { prepared } from '@/platform/database/queries';

import { auditLog } from './tables';

/** What the audit log will say of one call. Its handler adds what only it can know. */
export interface IAuditEntry {
    action: string;
    actor: { id: string; role: TCallerRole } | null;
    targetId: string | null;
    /** The clients whose records the call showed or changed. */
    clientIds: Set<string>;
}

const append = prepared('append_audit', (db) =>
    db.insert(auditLog).values({
        at: sql.placeholder('at'),
        actorRole: sql.placeholder('actorRole'),
        actorId: sql.placeholder('actorId'),
        action: sql.placeholder('action'),
        targetId: sql.placeholder('targetId'),
        clientIds: sql.placeholder('clientIds'),
    }),
);

export async function writeAudit(
    { db, clock }: IContext,
    { action, actor, targetId, clientIds }: IAuditEntry,
): Promise<void> {
    await append(db).execute({
        at: clock.now(),
        actorRole: actor?.role ?? null,
        actorId: actor?.id ?? null,
        action,
        targetId,
        clientIds: actor?.role === 'client' ? [actor.id] : [...clientIds],
    });
}
