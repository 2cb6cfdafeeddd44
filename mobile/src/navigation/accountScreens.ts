import { AddressScreen } from '@/screens/account/AddressScreen';
import { DevicesScreen } from '@/screens/account/DevicesScreen';
import { ProfileScreen } from '@/screens/account/ProfileScreen';
import { DeletionScreen } from '@/screens/privacy/DeletionScreen';

import type { IScreenSet } from './screenSet';

/** Adds the screens that everyone who is signed in has, during intake too. */
export function withAccountScreens({ tabs, stack }: IScreenSet): IScreenSet {
    return {
        tabs,
        stack: {
            ...stack,
            Profile: { component: ProfileScreen, path: 'profile', title: 'profile.title' },
            SignInAddress: { component: AddressScreen, path: 'profile/sign-in/:kind', title: 'profile.security' },
            Deletion: { component: DeletionScreen, path: 'profile/deletion', title: 'privacy.deletion.title' },
            Devices: { component: DevicesScreen, path: 'profile/devices', title: 'devices.title' },
        },
    };
}
