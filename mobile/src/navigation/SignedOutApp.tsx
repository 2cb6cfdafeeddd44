import { type ReactElement, useEffect } from 'react';

import { ShellProvider } from '@/components/shell';
import { useIsOffline } from '@/hooks/useIsOffline';
import { CodeScreen } from '@/screens/auth/CodeScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';

import { Navigator } from './Navigator';
import { holdLinks } from './links';
import type { IScreenSet } from './screenSet';

const signedOutScreens: IScreenSet = {
    tabs: {},
    stack: {
        Welcome: { component: WelcomeScreen, path: '', title: 'auth.welcome' },
        Code: { component: CodeScreen, path: 'code', title: 'auth.enterCode' },
    },
};

export function SignedOutApp(): ReactElement {
    const isOffline = useIsOffline();
    useEffect(holdLinks, []);

    return (
        <ShellProvider isOffline={isOffline}>
            <Navigator screens={signedOutScreens} />
        </ShellProvider>
    );
}
