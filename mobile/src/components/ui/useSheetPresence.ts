import type BottomSheet from '@gorhom/bottom-sheet';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

export const SLIDE = { duration: 220 };

interface ISheetPresence {
    sheetRef: RefObject<BottomSheet | null>;
    /** Open, or still sliding away. */
    isPresent: boolean;
    onSlidAway: () => void;
}

/** Makes gorhom's sheet, which is moved by commands, follow `isOpen`. */
export function useSheetPresence(isOpen: boolean, requestClose: () => void): ISheetPresence {
    const sheetRef = useRef<BottomSheet>(null);
    const slideTime = useReducedMotion() ? 0 : SLIDE.duration;
    const [isPresent, setIsPresent] = useState(isOpen);
    // A swipe only asks to close. Counting swipes brings the sheet back if its owner keeps it open.
    const [swipes, setSwipes] = useState(0);
    if (isOpen && !isPresent) setIsPresent(true);

    useEffect(() => {
        if (!isPresent) return;
        if (isOpen) {
            sheetRef.current?.expand();
            return;
        }
        sheetRef.current?.close();
        // The sheet reports no end to a slide that began before it was laid out, so the time decides.
        const timer = setTimeout(() => setIsPresent(false), slideTime);
        return () => clearTimeout(timer);
    }, [isOpen, isPresent, swipes, slideTime]);

    const onSlidAway = (): void => {
        if (!isOpen) return;
        requestClose();
        setSwipes((count) => count + 1);
    };

    return { sheetRef, isPresent, onSlidAway };
}
