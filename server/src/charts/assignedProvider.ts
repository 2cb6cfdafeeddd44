import { eq, getTableColumns, sql } from 'drizzle-orm';

import { clientProfiles, type TUserRow, users } from '@/accounts/tables';
import { type IContext } from '@/platform/context';
import { prepared } from '@/platform/database/queries';

const providerOf = prepared('assigned_provider', (db) =>
    db
        .select(getTableColumns(users))
        .from(clientProfiles)
        .innerJoin(users, eq(users.id, clientProfiles.assignedProviderId))
        .where(eq(clientProfiles.userId, sql.placeholder('clientId'))),
);

/** The one provider who can read the client's chart. There is none before assignment, or after discharge. */
export async function findAssignedProvider({ db }: IContext, clientId: string): Promise<TUserRow | undefined> {
    return (await providerOf(db).execute({ clientId }))[0];
}
