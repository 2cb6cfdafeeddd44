import { type accountRoutes } from '@leeward/core/accounts/routes';

import { type IFeature } from '@/platform/feature';

import { sealClearNames } from './names';
import { readUser } from './readUser';
import { updateMe } from './updateMe';

export const accounts: IFeature<typeof accountRoutes> = {
    handlers: { getMe: (call) => readUser(call, call.caller.id), updateMe },
    tidy: sealClearNames,
};
