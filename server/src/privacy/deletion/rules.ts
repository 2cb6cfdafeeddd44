/** What deleting an account does to each table. A test fails if a table is missing here. */

import { and, eq, type SQL } from 'drizzle-orm';
import { type PgColumn, type PgTable } from 'drizzle-orm/pg-core';

import { clientProfiles, providerProfiles, users } from '@/accounts/tables';
import { assessmentResults } from '@/assessments/tables';
import { addressNotices, signInCodes, signIns, tokenPairs } from '@/auth/tables';
import { clinics, consentVersions } from '@/clinic/tables';
import { insuranceCards, intakes } from '@/intake/tables';
import { journalEdits, journalEntries, journals } from '@/journal/tables';
import { messages, threads } from '@/messaging/tables';
import { cards, ledger } from '@/payments/tables';
import { auditLog } from '@/platform/audit/tables';
import { idempotencyKeys } from '@/platform/idempotency/tables';
import { jobs } from '@/platform/jobs/tables';
import { clientKeys, serverKeys } from '@/platform/keys/tables';
import { rateLimits } from '@/platform/limits/tables';
import { type ITransaction } from '@/platform/transaction';
import { deletionRequests } from '@/privacy/tables';
import { safetyFlags } from '@/safety/tables';
import {
    appointments,
    availability,
    earlierAlerts,
    history,
    proposals,
    ratings,
    timeClaims,
} from '@/scheduling/tables';
import { uploads } from '@/uploads/tables';
import { seats } from '@/video/tables';

interface IRule {
    /** The column that names the user. */
    owner: PgColumn;
    only?: SQL;
    /** Tables whose rows go with these, by cascade. */
    takes?: PgTable[];
}

/** Removed at once. */
export const ERASED: IRule[] = [
    { owner: journals.clientId, takes: [journalEntries, journalEdits] },
    { owner: threads.clientId, only: eq(threads.kind, 'assistant'), takes: [messages] },
    { owner: insuranceCards.clientId },
    { owner: uploads.clientId },
    { owner: cards.clientId },
    { owner: timeClaims.clientId },
    { owner: addressNotices.userId },
    { owner: idempotencyKeys.callerId },
    { owner: availability.providerId },
];

/** Shown by no app route from then on, and removed, in this order, after the retention period. */
export const SEALED: IRule[] = [
    { owner: intakes.clientId },
    { owner: assessmentResults.clientId },
    { owner: safetyFlags.clientId },
    { owner: threads.clientId, takes: [messages] },
    { owner: appointments.clientId, takes: [history, proposals, ratings, earlierAlerts, seats] },
    { owner: ledger.clientId },
    // Only digests, which open nothing. They tell a phone that was closed at the time to wipe itself.
    { owner: signIns.userId, takes: [tokenPairs] },
    { owner: deletionRequests.userId },
    { owner: clientKeys.clientId },
    { owner: clientProfiles.userId },
    { owner: users.id },
];

/** The clinic's own rows, rows that hold only ids or digests and expire by themselves, and the audit log. */
export const UNTOUCHED: PgTable[] = [
    clinics,
    consentVersions,
    providerProfiles,
    serverKeys,
    jobs,
    rateLimits,
    signInCodes,
    auditLog,
];

export async function removeRows({ db }: ITransaction, rules: IRule[], userId: string): Promise<void> {
    for (const { owner, only } of rules) await db.delete(owner.table).where(and(eq(owner, userId), only));
}
