import { type uploadRoutes } from '@leeward/core/uploads/routes';

import { type IFeature } from '@/platform/feature';

import { forgetUnattached } from './attach';
import { createUpload } from './createUpload';
import { getUpload } from './getUpload';
import { refusals } from './text';

export const uploads: IFeature<typeof uploadRoutes> = {
    handlers: { createUpload, getUpload },
    refusals,
    tidy: forgetUnattached,
};
