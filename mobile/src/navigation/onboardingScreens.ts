import { MatchingScreen } from '@/screens/intake/MatchingScreen';

import type { IScreenSet } from './screenSet';

/** For a client whose intake is not complete. */
export const onboardingScreens: IScreenSet = {
    tabs: {},
    stack: {
        Matching: { component: MatchingScreen, path: '', title: 'matching.name' },
    },
};
