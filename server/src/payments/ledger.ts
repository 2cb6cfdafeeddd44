import { type TPayment } from '@leeward/core/payments/schemas';
import { toIso } from '@leeward/core/time/units';
import { and, eq, sql } from 'drizzle-orm';

import { type IContext } from '@/platform/context';
import { instantPlaceholder, prepared, preparedWrite } from '@/platform/database/queries';
import { toUser } from '@/platform/live/channels';
import { type ITransaction } from '@/platform/transaction';

import { type TChargeOutcome } from './processor';
import { ledger, type TLedgerEntry } from './tables';

const entryById = prepared('ledger_entry', (db) =>
    db
        .select()
        .from(ledger)
        .where(eq(ledger.id, sql.placeholder('id'))),
);

const settle = prepared('settle_ledger_entry', (db) =>
    db
        .update(ledger)
        .set({ status: sql`${sql.placeholder('status')}`, settledAt: instantPlaceholder('now'), cardToken: null })
        .where(and(eq(ledger.id, sql.placeholder('id')), eq(ledger.status, 'pending')))
        .returning({ id: ledger.id }),
);

const insert = preparedWrite('insert_ledger_entry', (db, entry: typeof ledger.$inferInsert) =>
    db.insert(ledger).values(entry).onConflictDoNothing({ target: ledger.chargeId }).returning(),
);

/** Returns nothing for a second refund of one charge. */
export async function addEntry(
    { db, clock }: ITransaction,
    entry: Omit<typeof ledger.$inferInsert, 'createdAt'>,
): Promise<TLedgerEntry | undefined> {
    return (await insert(db, { ...entry, createdAt: clock.now() }))[0];
}

export async function findEntry({ db }: IContext, id: string): Promise<TLedgerEntry | undefined> {
    return (await entryById(db).execute({ id }))[0];
}

/** Returns false if another attempt recorded the outcome first, and so has already acted on it. */
export async function recordOutcome(
    tx: ITransaction,
    { id, clientId }: TLedgerEntry,
    status: TChargeOutcome,
): Promise<boolean> {
    const settled = await settle(tx.db).execute({ id, status, now: tx.clock.now() });
    tx.publish(toUser(clientId), { topic: 'billing', id });
    return settled.length > 0;
}

export function presentPayment(entry: TLedgerEntry): TPayment {
    const { id, appointmentId, kind, cause, amountCents, status, method, card, chargeId } = entry;
    return {
        id,
        appointmentId,
        kind,
        cause,
        amountCents,
        status,
        method,
        card,
        chargeId,
        createdAt: toIso(entry.createdAt),
    };
}
