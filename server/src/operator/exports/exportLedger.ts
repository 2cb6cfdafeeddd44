import { toIso } from '@leeward/core/time/units';
import { and, eq, getTableColumns, gt, isNull } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { nameOf, storedName, type TStoredName } from '@/accounts/names';
import { users } from '@/accounts/tables';
import { openRecord } from '@/intake/record';
import { ledger } from '@/payments/tables';
import { type TCall } from '@/platform/http/call';
import { appointments } from '@/scheduling/tables';

import { BATCH_SIZE, sendCsv, within } from './csv';

const providers = alias(users, 'providers');

/** A deleted client's entries stay, so that the books balance, with nothing but an id to say whose they are. */
export async function exportLedger(call: TCall<'exportLedger'>): Promise<void> {
    const { db, query, audit } = call;
    const chosen = and(
        within(query, ledger.createdAt),
        query.clientId ? eq(ledger.clientId, query.clientId) : undefined,
    );

    // The audit entry commits with this, before any row leaves.
    await call.transaction(async (tx) => {
        const clients = await tx.db.selectDistinct({ id: ledger.clientId }).from(ledger).where(chosen);
        for (const { id } of clients) audit.clientIds.add(id);
    });

    const names = new Map<string, { shown: string; legal: string }>();
    async function learnNames(client: TStoredName | null): Promise<void> {
        if (!client || names.has(client.id)) return;
        const { answers } = await openRecord(call, client.id);
        names.set(client.id, { shown: nameOf(call, client), legal: answers.legalName });
        audit.clientIds.add(client.id);
    }

    await sendCsv(call.response, {
        fileName: 'ledger.csv',
        async rowsAfter(sequence: number) {
            const rows = await db
                .select({
                    ...getTableColumns(ledger),
                    client: { ...storedName(users), email: users.email },
                    session: { type: appointments.type, startAt: appointments.startAt, status: appointments.status },
                    providerName: providers.displayName,
                })
                .from(ledger)
                .leftJoin(users, and(eq(users.id, ledger.clientId), isNull(users.deletedAt)))
                .leftJoin(appointments, eq(appointments.id, ledger.appointmentId))
                .leftJoin(providers, eq(providers.id, appointments.providerId))
                .where(and(chosen, gt(ledger.sequence, sequence)))
                .orderBy(ledger.sequence)
                .limit(BATCH_SIZE);
            const clients = new Map(rows.map(({ clientId, client }) => [clientId, client]));
            await Promise.all([...clients.values()].map(learnNames));
            return rows;
        },
        columns: {
            id: (row) => row.id,
            created_at: (row) => toIso(row.createdAt),
            settled_at: (row) => toIso(row.settledAt),
            kind: (row) => row.kind,
            cause: (row) => row.cause,
            status: (row) => row.status,
            amount_usd: (row) => (row.amountCents / 100).toFixed(2),
            method: (row) => row.method,
            card: ({ card }) => card && `${card.brand} ${card.last4}`,
            refund_of: (row) => row.chargeId,
            client_id: (row) => row.clientId,
            client_name: (row) => names.get(row.clientId)?.shown,
            client_legal_name: (row) => names.get(row.clientId)?.legal,
            client_email: (row) => row.client?.email,
            provider_name: (row) => row.providerName,
            appointment_id: (row) => row.appointmentId,
            appointment_type: (row) => row.session?.type,
            appointment_start_at: (row) => toIso(row.session?.startAt ?? null),
            appointment_status: (row) => row.session?.status,
        },
    });
}
