import { type messagingRoutes } from '@leeward/core/messaging/routes';

import { type IFeature } from '@/platform/feature';

import { getNextHours } from './getNextHours';
import { listMessages } from './listMessages';
import { listThreads } from './listThreads';
import { markThreadRead } from './markThreadRead';
import { sendMessage } from './sendMessage';
import { refusals } from './text';
import { unreadNoticeJob } from './unread';

export const messaging: IFeature<typeof messagingRoutes> = {
    handlers: { listThreads, listMessages, sendMessage, markThreadRead, getNextHours },
    refusals,
    jobs: [unreadNoticeJob],
};
