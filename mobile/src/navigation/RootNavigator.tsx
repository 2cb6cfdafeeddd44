import type { ReactElement } from 'react';

import { useSentCodeStore } from '@/stores/sentCodeStore';
import { useSessionStore } from '@/stores/sessionStore';

import { SignedOutApp } from './SignedOutApp';
import { useSignedInApp } from './useSignedInApp';

export function RootNavigator(): ReactElement | null {
    const isSignedIn = useSessionStore(({ user }) => user !== null);
    const isAwaitingCode = useSentCodeStore(({ address }) => address !== null);
    const signedInApp = useSignedInApp(isSignedIn || isAwaitingCode);
    return isSignedIn ? signedInApp : <SignedOutApp />;
}
