import { type clinicRoutes } from '@leeward/core/clinic/routes';

import { type IFeature } from '@/platform/feature';

import { findClinic } from './clinic';
import { readConsent } from './consent';
import { coordinatorNoticeJob } from './coordinator';

export const clinic: IFeature<typeof clinicRoutes> = {
    handlers: {
        async getClinic(call) {
            const { name = null, phone = null } = (await findClinic(call)) ?? {};
            return { name, phone };
        },
        getConsent: (call) => readConsent(call, call.query.language, call.query.version),
    },
    jobs: [coordinatorNoticeJob],
};
