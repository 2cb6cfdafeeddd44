import { type assessmentRoutes } from '@leeward/core/assessments/routes';

import { type IFeature } from '@/platform/feature';

import { listAssessments } from './listAssessments';
import { sendDueReminderJob } from './reminder';
import { submitAssessment } from './submitAssessment';

export const assessments: IFeature<typeof assessmentRoutes> = {
    handlers: { submitAssessment, listAssessments },
    jobs: [sendDueReminderJob],
};
