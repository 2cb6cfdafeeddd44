import { type ReactElement, useSyncExternalStore } from 'react';
import { AppState, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { onVisibilityChange } from '@/native/visibility';
import { useLockStore } from '@/stores/lockStore';

import { cn } from './cn';
import { type IOverlayProps } from './overlayProps';

const isInactive = (): boolean => AppState.currentState === 'inactive' || AppState.currentState === 'background';

/** iOS will not present a Modal beside another, and the crisis sheet has to open whatever else is showing. */
export function TopLayer({ isLeaving, children }: IOverlayProps): ReactElement {
    const isArmed = useLockStore((lock) => lock.isArmed);
    // This layer lies above the blur that covers the app in the switcher, so it has to hide by itself.
    const isCovered = useSyncExternalStore(onVisibilityChange, isInactive) && isArmed;

    return (
        <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
            <View
                aria-hidden={isCovered}
                collapsable={false}
                pointerEvents={isLeaving ? 'none' : 'auto'}
                className={cn('absolute inset-0', isCovered && 'opacity-0')}
            >
                {children}
            </View>
        </FullWindowOverlay>
    );
}
