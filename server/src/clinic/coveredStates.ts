import { type TStateCode } from '@leeward/core/intake/states';
import { isNull, sql } from 'drizzle-orm';

import { providerProfiles } from '@/accounts/tables';
import { type IContext } from '@/platform/context';
import { prepared } from '@/platform/database/queries';

const covered = prepared('covered_states', (db) =>
    db
        .selectDistinct({ state: sql<TStateCode>`unnest(${providerProfiles.licensedStates})` })
        .from(providerProfiles)
        .where(isNull(providerProfiles.retiredAt)),
);

/** The states in which at least one working provider is licensed. */
export async function readCoveredStates({ db }: IContext): Promise<TStateCode[]> {
    return (await covered(db).execute()).map(({ state }) => state).sort();
}
