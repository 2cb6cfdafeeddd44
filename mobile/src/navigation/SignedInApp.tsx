import type { TUser } from '@leeward/core/accounts/schemas';
import { type ReactElement, useEffect } from 'react';

import { ShellProvider } from '@/components/shell';
import { useSafetyNet } from '@/hooks/assessments/safetyNet';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useUser } from '@/hooks/useUser';
import { AccountButton } from '@/screens/account/AccountButton';

import { Navigator } from './Navigator';
import { clientScreens } from './clientScreens';
import { forgetHeldLink, heldPath } from './links';
import { onboardingScreens } from './onboardingScreens';
import { providerScreens } from './providerScreens';

const SCREEN_SETS = { onboarding: onboardingScreens, client: clientScreens, provider: providerScreens };
const ACCOUNT_BUTTON = <AccountButton />;

function audienceOf({ role, intakeStatus }: TUser): keyof typeof SCREEN_SETS {
    return role === 'client' && intakeStatus !== 'complete' ? 'onboarding' : role;
}

export function SignedInApp(): ReactElement {
    const audience = audienceOf(useUser());
    const isOffline = useIsOffline();
    useSafetyNet();
    useEffect(forgetHeldLink, []);

    return (
        <ShellProvider isOffline={isOffline} accountButton={ACCOUNT_BUTTON} hasHelp={audience !== 'provider'}>
            <Navigator key={audience} screens={SCREEN_SETS[audience]} initialPath={heldPath()} />
        </ShellProvider>
    );
}
