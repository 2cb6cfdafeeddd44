import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { TopLayer } from './TopLayer';
import type { IOverlayProps } from './overlayProps';

/** What must stay in sight above every sheet and dialog: the toasts. */
export const AboveOverlaysContext = createContext<ReactNode>(null);

/** True beneath the app lock. The latest overlay lies on top, so one that opens there waits for the unlocking. */
export const OverlaysWaitContext = createContext(false);

/** What sheets and dialogs share. Their content stays in the React tree where it was written, and keeps its context. */
export function Overlay({ label, onClose, isLeaving, children }: IOverlayProps): ReactElement | null {
    useEffect(() => {
        if (Keyboard.isVisible()) Keyboard.dismiss();
    }, []);

    const mustWait = use(OverlaysWaitContext);
    const [isWaiting, setIsWaiting] = useState(mustWait);
    if (isWaiting && !mustWait) setIsWaiting(false);
    if (isWaiting) return null;

    return (
        <TopLayer label={label} onClose={onClose} isLeaving={isLeaving}>
            <GestureHandlerRootView style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>
                {children}
                {!isLeaving && use(AboveOverlaysContext)}
            </GestureHandlerRootView>
        </TopLayer>
    );
}
