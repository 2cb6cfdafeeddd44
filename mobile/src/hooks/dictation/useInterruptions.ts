import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

import type { IDictationDriver } from '@/dictation/driver';
import { isAppVisible, onVisibilityChange } from '@/native/visibility';
import { useCrisisStore } from '@/stores/crisisStore';
import { useLockStore } from '@/stores/lockStore';

/** Closes the microphone as soon as the field is out of sight, or can no longer be edited. */
export function useInterruptions({ state, interrupt }: IDictationDriver, isEditable: boolean): void {
    const navigation = use(NavigationContext);

    useEffect(() => {
        if (!isEditable) return undefined;
        const interruptIfHidden = (): void => {
            const { activity } = state.getState();
            // Android counts its own permission prompt as leaving the app.
            if (activity && activity.phase !== 'asking' && activity.phase !== 'opening' && !isAppVisible()) interrupt();
        };
        const subscriptions = [
            onVisibilityChange(interruptIfHidden),
            state.subscribe(interruptIfHidden),
            navigation?.addListener('blur', interrupt),
            useCrisisStore.subscribe(({ isOpen }) => {
                if (isOpen) interrupt();
            }),
            useLockStore.subscribe(({ isLocked }) => {
                if (isLocked) interrupt();
            }),
        ];
        return () => {
            subscriptions.forEach((unsubscribe) => unsubscribe?.());
            interrupt();
        };
    }, [state, interrupt, navigation, isEditable]);
}
