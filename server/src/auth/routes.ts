import { type authRoutes } from '@leeward/core/auth/routes';

import { type IFeature } from '@/platform/feature';

import { sendAddressNoticeJob } from './addressNotices';
import { changeAddress, removeAddress } from './addresses';
import { listDevices, signOutDevice } from './devices';
import { forgetExpired } from './forgetExpired';
import { logOut } from './logOut';
import { refreshTokens } from './refreshTokens';
import { requestCode } from './requestCode';
import { refusals } from './text';
import { verifyCode } from './verifyCode';

export const auth: IFeature<typeof authRoutes> = {
    handlers: {
        getSignInMethods: ({ settings }) => ({ email: true, phone: !!settings.sms }),
        requestCode,
        verifyCode,
        refreshTokens,
        logOut,
        listDevices,
        signOutDevice,
        requestAddressCode: requestCode,
        changeAddress,
        removeAddress,
    },
    refusals,
    jobs: [sendAddressNoticeJob],
    tidy: forgetExpired,
};
