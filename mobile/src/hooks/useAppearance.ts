import { useLayoutEffect } from 'react';
import { Uniwind } from 'uniwind';

import { usePreference } from './usePreference';

/** Keeps the theme as the user set it on this device. */
export function useAppearance(): void {
    const [appearance] = usePreference('appearance');
    useLayoutEffect(() => Uniwind.setTheme(appearance), [appearance]);
}
