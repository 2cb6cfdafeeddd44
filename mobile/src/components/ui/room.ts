import { createContext, use, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useFontScale } from './fontScale';

const COLUMN_WIDTH = 560;
const NARROWEST = { withPictures: 270, roomy: 360, wide: 1000 };
const SHORTEST_ROOMY = 640;

interface IRoom {
    fontScale: number;
    /** A small phone, or larger text: what stood side by side should stack or shorten. */
    isCramped: boolean;
    /** Text is so large that it needs the whole line: pictures beside it should give way. */
    hasLargeText: boolean;
    /** Few lines fit: what only decorates should not push the next step out of sight. */
    isShort: boolean;
    /** A desktop window, or a tablet held sideways. */
    isWide: boolean;
}

export const RoomContext = createContext<IRoom>({
    fontScale: 1,
    isCramped: false,
    hasLargeText: false,
    isShort: false,
    isWide: false,
});

/** Measures the window in text: text of twice the size leaves half the room. */
export function useMeasuredRoom(): IRoom {
    const { width, height } = useWindowDimensions();
    const fontScale = useFontScale();
    const column = Math.min(width, COLUMN_WIDTH) / fontScale;
    const isCramped = column < NARROWEST.roomy;
    const hasLargeText = column < NARROWEST.withPictures;
    const isShort = height / fontScale < SHORTEST_ROOMY;
    const isWide = width / fontScale >= NARROWEST.wide;

    return useMemo(
        () => ({ fontScale, isCramped, hasLargeText, isShort, isWide }),
        [fontScale, isCramped, hasLargeText, isShort, isWide],
    );
}

export function useRoom(): IRoom {
    return use(RoomContext);
}
