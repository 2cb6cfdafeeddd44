import type { ReactElement, ReactNode } from 'react';

import { useAppearance } from '@/hooks/useAppearance';
import { useLanguage } from '@/hooks/useLanguage';
import { useStartUp } from '@/hooks/useStartUp';

import { CrashBoundary } from './CrashBoundary';
import { QueryProvider } from './QueryProvider';

/** The start-up order: the phone's own memory, then the user's cached data, then screens. None waits for the network. */
export function AppProviders({ children }: { children: ReactNode }): ReactElement | null {
    const isReady = useStartUp();
    useAppearance();
    useLanguage();
    if (!isReady) return null;

    return (
        <QueryProvider>
            <CrashBoundary>{children}</CrashBoundary>
        </QueryProvider>
    );
}
