import { toIso } from '@leeward/core/time/units';
import { and, eq, sql } from 'drizzle-orm';

import { users } from '@/accounts/tables';
import { type IContext } from '@/platform/context';
import { inTransaction } from '@/platform/transaction';

import { ERASED, removeRows, SEALED } from './rules';

/** Removes the sealed records whose retention period, counted from the deletion, is over. Their keys go with them. */
export async function purgeSealedRecords(context: IContext): Promise<void> {
    const { db, clock, settings } = context;
    const isDue = sql`${users.deletedAt} + make_interval(years => ${settings.retentionYears}) <= ${toIso(clock.now())}`;
    const due = await db
        .select({ id: users.id })
        .from(users)
        .where(and(eq(users.role, 'client'), isDue));
    // A request that was under way during the deletion can have left a row behind, which would block the purge.
    for (const { id } of due) await inTransaction(context, (tx) => removeRows(tx, [...ERASED, ...SEALED], id));
}
