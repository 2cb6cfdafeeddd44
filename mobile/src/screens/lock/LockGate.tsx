import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { cn, OverlaysWaitContext } from '@/components/ui';
import { useAppLock } from '@/hooks/lock/useAppLock';

import { LockScreen } from './LockScreen';

/** Hides the app while it is locked. It stays mounted, so that nothing half written is lost. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
    const { isLocked, hasBeenOpen, onTouch } = useAppLock();
    return (
        <>
            <View
                aria-hidden={isLocked}
                collapsable={false}
                onTouchStart={onTouch}
                className={cn('flex-1', isLocked && 'opacity-0')}
            >
                <OverlaysWaitContext value={isLocked}>{hasBeenOpen && children}</OverlaysWaitContext>
            </View>
            {isLocked && <LockScreen />}
        </>
    );
}
