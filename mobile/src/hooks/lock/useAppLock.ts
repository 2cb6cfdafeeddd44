import { useLayoutEffect, useState } from 'react';

import { type IApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { usePreference } from '@/hooks/usePreference';
import { useUser } from '@/hooks/useUser';
import { armLock, isIdle, noteInput, setAppLock, unlock } from '@/services/appLock';
import { useLockStore } from '@/stores/lockStore';

interface IAppLock {
    isLocked: boolean;
    /** False from a locked start until the first unlocking. */
    hasBeenOpen: boolean;
    onTouch?: () => void;
}

export function useAppLock(): IAppLock {
    const [isChosen] = usePreference('hasAppLock');
    const isArmed = useUser().role === 'provider' || isChosen;
    const isLocked = useLockStore((lock) => lock.isLocked);
    useLayoutEffect(() => (isArmed ? armLock() : undefined), [isArmed]);

    const [hasBeenOpen, setHasBeenOpen] = useState(false);
    if (!hasBeenOpen && !isLocked && !(isArmed && isIdle())) setHasBeenOpen(true);

    return { isLocked, hasBeenOpen, onTouch: isArmed ? noteInput : undefined };
}

export function useUnlock(): IApiMutation<undefined, undefined> {
    return useApiMutation({ mutationFn: unlock });
}

export function useSetAppLock(): IApiMutation<boolean, boolean> {
    return useApiMutation({ mutationFn: setAppLock });
}
