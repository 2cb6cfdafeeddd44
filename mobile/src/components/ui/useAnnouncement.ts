import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { OverlaysWaitContext } from './Overlay';

/** Has a phone's screen reader speak a text when it appears or changes. A browser does so for `role="alert"`. */
export function useAnnouncement(text: string | undefined): void {
    const screen = use(NavigationContext);
    const isUnderLock = use(OverlaysWaitContext);
    // A screen stays mounted beneath another, and beneath the app lock.
    const announce = useEffectEvent((words: string) => {
        if (!isUnderLock && screen?.isFocused() !== false) AccessibilityInfo.announceForAccessibility(words);
    });

    useEffect(() => {
        if (text) announce(text);
    }, [text]);
}
