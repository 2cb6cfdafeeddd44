import { type liveRoutes } from '@leeward/core/live/routes';

import { type IFeature } from '@/platform/feature';

import { streamEvents } from './streamEvents';

export const live: IFeature<typeof liveRoutes> = { handlers: { streamEvents } };
