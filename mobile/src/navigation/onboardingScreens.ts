import { IntakeScreen } from '@/screens/intake/IntakeScreen';

import { intakeScreens } from './intakeScreens';
import type { IScreenSet } from './screenSet';

/** For a client whose intake is not complete. */
export const onboardingScreens: IScreenSet = {
    tabs: {},
    stack: {
        Intake: { component: IntakeScreen, path: '', title: 'intake.name' },
        ...intakeScreens,
    },
};
