import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface ISheetLimit {
    tallest?: number;
    onFrameLayout: (event: LayoutChangeEvent) => void;
}

/**
 * When its frame is resized, as by turning the phone, gorhom's sheet ignores a move to the very top and is left out of
 * sight. So after a resize it stops one point short of the top.
 */
export function useSheetLimit(insets: number): ISheetLimit {
    const wasLaidOut = useRef(false);
    const [frameHeight, setFrameHeight] = useState<number>();

    return {
        tallest: frameHeight === undefined ? undefined : frameHeight - insets - 1,
        onFrameLayout({ nativeEvent }) {
            if (wasLaidOut.current) setFrameHeight(nativeEvent.layout.height);
            wasLaidOut.current = true;
        },
    };
}
