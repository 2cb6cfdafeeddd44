import type { TUser } from '@leeward/core/accounts/schemas';
import { type ReactElement, useEffect } from 'react';

import { ShellProvider } from '@/components/shell';
import { usePhoneLanguageReport } from '@/hooks/account/usePhoneLanguageReport';
import { useSafetyNet } from '@/hooks/assessments/safetyNet';
import { useJournalSync } from '@/hooks/journal/useJournal';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useUser } from '@/hooks/useUser';
import { knowsZone } from '@/i18n/intl';
import { AccountButton } from '@/screens/account/AccountButton';
import { AccountMenu } from '@/screens/account/AccountMenu';
import { UnknownZoneScreen } from '@/screens/account/UnknownZoneScreen';
import { LockGate } from '@/screens/lock/LockGate';

import { Navigator } from './Navigator';
import { Notifier } from './Notifier';
import { withAccountScreens } from './accountScreens';
import { clientScreens } from './clientScreens';
import { forgetHeldLink, heldPath } from './links';
import { onboardingScreens } from './onboardingScreens';
import { providerScreens } from './providerScreens';

const SCREEN_SETS = { onboarding: onboardingScreens, client: clientScreens, provider: providerScreens };
const ACCOUNT_BUTTON = <AccountButton />;

function audienceOf({ role, intakeStatus }: TUser): keyof typeof SCREEN_SETS {
    return role === 'client' && intakeStatus !== 'complete' ? 'onboarding' : role;
}

function UnlockedApp(): ReactElement {
    const user = useUser();
    const audience = audienceOf(user);
    const isOffline = useIsOffline();
    useEffect(forgetHeldLink, []);
    usePhoneLanguageReport();

    if (!knowsZone(user.timeZone)) {
        return (
            <ShellProvider isOffline={isOffline}>
                <UnknownZoneScreen />
            </ShellProvider>
        );
    }

    return (
        <ShellProvider isOffline={isOffline} accountButton={ACCOUNT_BUTTON} hasHelp={audience !== 'provider'}>
            <Navigator key={audience} screens={withAccountScreens(SCREEN_SETS[audience])} initialPath={heldPath()}>
                <Notifier />
                <AccountMenu />
            </Navigator>
        </ShellProvider>
    );
}

export function SignedInApp(): ReactElement {
    // Outside the lock, so that a flag or an entry that is waiting goes out before anyone unlocks.
    useSafetyNet();
    useJournalSync();
    return (
        <LockGate>
            <UnlockedApp />
        </LockGate>
    );
}
