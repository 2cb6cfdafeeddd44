import { and, eq, isNull, sql } from 'drizzle-orm';

import { type TRecipient } from '@/accounts/notices';
import { clientProfiles, users } from '@/accounts/tables';
import { type IContext } from '@/platform/context';
import { prepared } from '@/platform/database/queries';

export interface ICareTeam {
    /** The one provider who can read the client's chart. */
    provider: TRecipient | undefined;
    /** The client has a provider, and has not been discharged. */
    isInCare: boolean;
}

const assignment = prepared('assignment', (db) =>
    db
        .select({ provider: users, dischargedAt: clientProfiles.dischargedAt })
        .from(clientProfiles)
        .innerJoin(users, eq(users.id, clientProfiles.assignedProviderId))
        .where(and(eq(clientProfiles.userId, sql.placeholder('clientId')), isNull(users.deletedAt))),
);

export async function findCareTeam({ db }: IContext, clientId: string): Promise<ICareTeam> {
    const [found] = await assignment(db).execute({ clientId });
    return { provider: found?.provider, isInCare: found?.dischargedAt === null };
}
