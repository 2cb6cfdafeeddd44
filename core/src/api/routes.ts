import { accountRoutes } from '../accounts/routes';
import { assessmentRoutes } from '../assessments/routes';
import { authRoutes } from '../auth/routes';
import { backupRoutes } from '../backup/routes';
import { chartRoutes } from '../charts/routes';
import { clinicRoutes } from '../clinic/routes';
import { intakeRoutes } from '../intake/routes';
import { journalRoutes } from '../journal/routes';
import { liveRoutes } from '../live/routes';
import { messagingRoutes } from '../messaging/routes';
import { notificationRoutes } from '../notifications/routes';
import { operatorRoutes } from '../operator/routes';
import { paymentRoutes } from '../payments/routes';
import { privacyRoutes } from '../privacy/routes';
import { safetyRoutes } from '../safety/routes';
import { schedulingRoutes } from '../scheduling/routes';
import { systemRoutes } from '../system/routes';
import { uploadRoutes } from '../uploads/routes';
import { videoRoutes } from '../video/routes';

/** The whole API. */
export const routes = {
    ...systemRoutes,
    ...clinicRoutes,
    ...authRoutes,
    ...accountRoutes,
    ...notificationRoutes,
    ...liveRoutes,
    ...uploadRoutes,
    ...intakeRoutes,
    ...assessmentRoutes,
    ...safetyRoutes,
    ...chartRoutes,
    ...schedulingRoutes,
    ...paymentRoutes,
    ...videoRoutes,
    ...journalRoutes,
    ...messagingRoutes,
    ...privacyRoutes,
    ...operatorRoutes,
    ...backupRoutes,
};

export type TRoutes = typeof routes;
export type TRouteName = keyof TRoutes;
