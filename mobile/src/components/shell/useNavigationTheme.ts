import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useUniwind } from 'uniwind';

import { useColor } from '@/components/ui';

/** Our tokens for React Navigation, which paints the ground between screens. */
export function useNavigationTheme(): Theme {
    const dark = useUniwind().theme === 'dark';
    const primary = useColor('accent');
    const background = useColor('background');
    const card = useColor('surface');
    const text = useColor('foreground');
    const border = useColor('separator');

    return useMemo(
        () => ({ ...DefaultTheme, dark, colors: { primary, background, card, text, border, notification: primary } }),
        [dark, primary, background, card, text, border],
    );
}
