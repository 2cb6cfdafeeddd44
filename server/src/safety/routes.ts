import { type safetyRoutes } from '@leeward/core/safety/routes';

import { type IFeature } from '@/platform/feature';

import { acknowledgeFlag } from './acknowledgeFlag';
import { alertProviderJob } from './alertProvider';
import { alertOnCallJob } from './escalate';
import { reportCrisisAnswer } from './flagAnswer';
import { listEscalatedFlags, listFlags } from './listFlags';

export const safety: IFeature<typeof safetyRoutes> = {
    handlers: {
        reportCrisisAnswer,
        listFlags,
        listEscalatedFlags,
        acknowledgeFlag,
        acknowledgeFlagAsOperator: acknowledgeFlag,
    },
    jobs: [alertProviderJob, alertOnCallJob],
};
