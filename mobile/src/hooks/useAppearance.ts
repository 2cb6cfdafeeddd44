import { useLayoutEffect } from 'react';
import { Uniwind } from 'uniwind';
import { create } from 'zustand';

import { usePreference } from './usePreference';

const useDarkHolds = create(() => 0);

/** Keeps the theme as the user set it on this device. */
export function useAppearance(): void {
    const [appearance] = usePreference('appearance');
    const theme = useDarkHolds() > 0 ? 'dark' : appearance;
    useLayoutEffect(() => Uniwind.setTheme(theme), [theme]);
}

/** Darkens the whole app for a while, so that sheets, dialogs and toasts match a screen that is always dark. */
export function useStayDark(isActive: boolean): void {
    useLayoutEffect(() => {
        if (!isActive) return undefined;
        useDarkHolds.setState((holds) => holds + 1);
        return () => useDarkHolds.setState((holds) => holds - 1);
    }, [isActive]);
}
