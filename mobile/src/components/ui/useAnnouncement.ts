import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { OverlaysWaitContext } from './Overlay';

/** Has a phone's screen reader speak a text when it appears or changes. A browser does so for `role="alert"`. */
export function useAnnouncement(text: string | undefined): void {
    const screen = use(NavigationContext);
    const isUnderLock = use(OverlaysWaitContext);
    // Not `useEffectEvent`, which React 19.2 never updates inside a memoised component.
    const announce = useLatestCallback((words: string) => {
        // A screen stays mounted beneath another, and beneath the app lock.
        if (!isUnderLock && screen?.isFocused() !== false) AccessibilityInfo.announceForAccessibility(words);
    });

    useEffect(() => {
        if (text) announce(text);
    }, [text, announce]);
}
