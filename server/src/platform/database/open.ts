import { join } from 'node:path';

import { type Logger } from 'pino';

import { type TSettings } from '@/platform/settings';

import { type IDatabase } from './database';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';

export function openDatabase({ databaseUrl, dataDir }: TSettings, log: Logger): Promise<IDatabase> {
    return databaseUrl ? openPostgres(databaseUrl, log) : openEmbedded(join(dataDir, 'database'), log);
}
