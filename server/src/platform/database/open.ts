import { join } from 'node:path';

import { type Logger } from 'pino';

import { type ILocations } from '@/platform/settings';

import { type IDatabase } from './database';
import { openEmbedded } from './embedded';
import { openPostgres, reachPostgres } from './postgres';

export async function openDatabase({ databaseUrl, dataDir, extraCaFile }: ILocations, log: Logger): Promise<IDatabase> {
    return databaseUrl
        ? openPostgres(await reachPostgres(databaseUrl, extraCaFile), log)
        : openEmbedded(join(dataDir, 'database'), log);
}
