import { accounts } from '@/accounts/routes';
import { assessments } from '@/assessments/routes';
import { auth } from '@/auth/routes';
import { backup } from '@/backup/routes';
import { charts } from '@/charts/routes';
import { clinic } from '@/clinic/routes';
import { intake } from '@/intake/routes';
import { journal } from '@/journal/routes';
import { live } from '@/live/routes';
import { messaging } from '@/messaging/routes';
import { notifications } from '@/notifications/routes';
import { operator } from '@/operator/routes';
import { payments } from '@/payments/routes';
import { type IFeature } from '@/platform/feature';
import { privacy } from '@/privacy/routes';
import { safety } from '@/safety/routes';
import { scheduling } from '@/scheduling/routes';
import { system } from '@/system/routes';
import { uploads } from '@/uploads/routes';
import { video } from '@/video/routes';

export const features: IFeature[] = [
    system,
    clinic,
    auth,
    accounts,
    notifications,
    live,
    uploads,
    intake,
    assessments,
    safety,
    charts,
    scheduling,
    payments,
    video,
    journal,
    messaging,
    privacy,
    operator,
    backup,
];
