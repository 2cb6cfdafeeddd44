import { type notificationRoutes } from '@leeward/core/notifications/routes';

import { type IFeature } from '@/platform/feature';

import { savePushToken } from './savePushToken';

export const notifications: IFeature<typeof notificationRoutes> = { handlers: { savePushToken } };
