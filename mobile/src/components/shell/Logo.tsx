import type { ReactElement } from 'react';
import { View } from 'react-native';
import { G, Path, Rect, Svg } from 'react-native-svg';

import { useColor } from '@/components/ui';

export function Logo({ size = 44, className }: { size?: number; className?: string }): ReactElement {
    const brand = useColor('brand');
    const white = useColor('hero-foreground');
    const sun = useColor('sun');
    return (
        <View aria-hidden className={className}>
            <Svg viewBox="0 0 64 64" width={size} height={size}>
                <Rect width={64} height={64} rx={15} fill={brand} />
                <G strokeWidth={1.5} strokeLinejoin="round">
                    <Path d="M32.5 11C42 17.5 47.5 28 48 39H32.5Z" fill={white} stroke={white} />
                    <Path d="M28.5 19V39H16C21.5 33.5 26 26.5 28.5 19Z" fill={sun} stroke={sun} />
                </G>
                <G fill="none" stroke={white} strokeWidth={2.8} strokeLinecap="round">
                    <Path d="M14 45.5q6 2.8 12 0t12 0t12 0" />
                    <Path d="M24 52.5h16" opacity={0.6} />
                </G>
            </Svg>
        </View>
    );
}
