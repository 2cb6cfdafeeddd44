import { type IDatabase } from '@/platform/database/database';
import { type ILocations } from '@/platform/settings';

import { keepRootOutOf } from './ownership';

/** For work that is done on the database itself, with no server running. */
export async function withDatabase<TResult>(
    locations: ILocations,
    work: (database: IDatabase) => Promise<TResult>,
): Promise<TResult> {
    if (!locations.databaseUrl) keepRootOutOf(locations.dataDir);
    // Loaded here, so that the other commands start without the server's libraries.
    const { openDatabase } = await import('@/platform/database/open');
    const { createLog } = await import('@/platform/log');
    const database = await openDatabase(locations, createLog('silent'));
    return work(database).finally(database.close);
}
