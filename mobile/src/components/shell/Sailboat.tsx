import type { ReactElement } from 'react';
import { View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

import { type TColor, useColor } from '@/components/ui';

interface ISailboatProps {
    width: number;
    sail?: TColor;
    hull?: TColor;
    className?: string;
}

export function Sailboat({ width, sail = 'hero-foreground', hull = sail, className }: ISailboatProps): ReactElement {
    const sailColor = useColor(sail);
    const hullColor = useColor(hull);
    const sun = useColor('sun');
    return (
        <View aria-hidden className={className}>
            <Svg viewBox="0 0 100 110" width={width} height={width * 1.1}>
                <G strokeWidth={3} strokeLinejoin="round">
                    <Path d="M50 2C77 19 92 49 94 81H50Z" fill={sailColor} stroke={sailColor} />
                    <Path d="M41.5 25V81H6C22 65 34 46 41.5 25Z" fill={sun} stroke={sun} />
                    <Path d="M2 92H98C95 101 88 107 78 107H22C12 107 5 101 2 92Z" fill={hullColor} stroke={hullColor} />
                </G>
            </Svg>
        </View>
    );
}
