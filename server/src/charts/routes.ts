import { type chartRoutes } from '@leeward/core/charts/routes';

import { type IFeature } from '@/platform/feature';

import { getChart } from './getChart';
import { listOwnClients } from './listOwnClients';

export const charts: IFeature<typeof chartRoutes> = { handlers: { listOwnClients, getChart } };
