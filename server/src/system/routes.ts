import { type systemRoutes } from '@leeward/core/system/routes';

import { type IFeature } from '@/platform/feature';
import { forgetOldKeys } from '@/platform/idempotency/keys';
import { forgetOldCounts } from '@/platform/limits/limits';

import { getOpenApi } from './getOpenApi';
import { getReadiness } from './getReadiness';
import { refusals } from './text';

export const system: IFeature<typeof systemRoutes> = {
    handlers: { getHealth: () => ({ status: 'ok' }), getReadiness, getOpenApi },
    refusals,
    async tidy(context) {
        await forgetOldKeys(context);
        await forgetOldCounts(context);
    },
};
