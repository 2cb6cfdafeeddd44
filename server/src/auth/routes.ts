import { type authRoutes } from '@leeward/core/auth/routes';

import { type IFeature } from '@/platform/feature';

import { forgetExpired } from './forgetExpired';
import { logOut } from './logOut';
import { refreshTokens } from './refreshTokens';
import { requestCode } from './requestCode';
import { refusals } from './text';
import { verifyCode } from './verifyCode';

export const auth: IFeature<typeof authRoutes> = {
    handlers: { requestCode, verifyCode, refreshTokens, logOut },
    refusals,
    tidy: forgetExpired,
};
