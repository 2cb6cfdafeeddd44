import { type backupRoutes } from '@leeward/core/backup/routes';

import { type IFeature } from '@/platform/feature';

import { getBackup } from './getBackup';

export const backup: IFeature<typeof backupRoutes> = { handlers: { getBackup } };
