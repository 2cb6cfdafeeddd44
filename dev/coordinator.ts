import { SECOND } from '@leeward/core/time/units';
import { clientProfiles, providerProfiles, users } from '@leeward/server/accounts/tables';
import { intakes } from '@leeward/server/intake/tables';
import { assign } from '@leeward/server/operator/clients/assignment';
import { type IContext } from '@leeward/server/platform/context';
import { inTransaction } from '@leeward/server/platform/transaction';
import { and, desc, eq, isNull, lte, sql } from 'drizzle-orm';

/** Long enough to read the matching screen. */
export const MATCHING_TIME = 8 * SECOND;

/** Gives everyone who has waited long enough the licensed provider who covers the most states. */
export async function matchWaitingClients(context: IContext): Promise<void> {
    const matches = await context.db
        .selectDistinctOn([users.id], { clientId: users.id, providerId: providerProfiles.userId })
        .from(users)
        .innerJoin(clientProfiles, eq(clientProfiles.userId, users.id))
        .innerJoin(intakes, eq(intakes.clientId, users.id))
        .innerJoin(providerProfiles, sql`${clientProfiles.state} = any(${providerProfiles.licensedStates})`)
        .where(
            and(
                eq(clientProfiles.intakeStatus, 'submitted'),
                lte(intakes.submittedAt, context.clock.now() - MATCHING_TIME),
                isNull(users.deletedAt),
                isNull(providerProfiles.retiredAt),
            ),
        )
        .orderBy(users.id, desc(sql`cardinality(${providerProfiles.licensedStates})`));
    for (const { clientId, providerId } of matches)
        await inTransaction(context, (tx) => assign(tx, clientId, providerId));
}

/** Plays the care coordinator, so that a newcomer gets past intake alone. Returns what stops it. */
export function startMatching(context: IContext): () => void {
    const timer = setInterval(() => {
        matchWaitingClients(context).catch((error: unknown) => context.log.warn({ error }, 'Matching failed'));
    }, 2 * SECOND);
    return () => clearInterval(timer);
}
