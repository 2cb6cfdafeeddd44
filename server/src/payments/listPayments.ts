import { type IPage } from '@leeward/core/api/lists';
import { type TPayment } from '@leeward/core/payments/schemas';
import { and, desc, eq, lt } from 'drizzle-orm';

import { sequenceBefore, toPage } from '@/platform/database/pages';
import { type TCall } from '@/platform/http/call';

import { presentPayment } from './ledger';
import { ledger } from './tables';

export async function listPayments({ db, caller, query }: TCall<'listPayments'>): Promise<IPage<TPayment>> {
    const rows = await db
        .select()
        .from(ledger)
        .where(and(eq(ledger.clientId, caller.id), lt(ledger.sequence, sequenceBefore(query.cursor))))
        .orderBy(desc(ledger.sequence))
        .limit(query.limit + 1);
    const { items, nextCursor } = toPage(rows, query.limit, ({ sequence }) => [sequence]);
    return { items: items.map(presentPayment), nextCursor };
}
