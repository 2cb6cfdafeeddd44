import { type CSSProperties, useSyncExternalStore } from 'react';

import type { ITypeSize } from './fontScale';

const USUAL_REM = 16;

// Kept, because reading it makes the browser style the whole page.
let fontScale: number | undefined;

function readFontScale(): number {
    fontScale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_REM;
    return fontScale;
}

function onResize(listener: () => void): () => void {
    const reread = (): void => {
        fontScale = undefined;
        listener();
    };
    addEventListener('resize', reread);
    return () => removeEventListener('resize', reread);
}

/** The browser's default font size stands for a phone's text size. */
export function useFontScale(): number {
    return useSyncExternalStore(onResize, readFontScale);
}

/** react-native-web neither enlarges text nor heeds `maxFontSizeMultiplier`. */
export function scalable({ fontSize, lineHeight }: ITypeSize, mostScale?: number | null): CSSProperties {
    const scaled = (points: number): string =>
        mostScale ? `min(${points / USUAL_REM}rem, ${points * mostScale}px)` : `${points / USUAL_REM}rem`;
    return { fontSize: scaled(fontSize), lineHeight: scaled(lineHeight) };
}
