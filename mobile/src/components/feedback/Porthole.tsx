import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { useColor } from '@/components/ui';

/** A round view of calm water and the sun, with something drawn over it. */
export function Porthole({ size, children }: { size: number; children: ReactNode }): ReactElement {
    const water = useColor('accent');
    const sun = useColor('sun');
    return (
        <View
            aria-hidden
            className="items-center overflow-hidden rounded-full bg-accent-soft"
            style={{ width: size, height: size }}
        >
            <Svg viewBox="0 0 120 120" width={size} height={size} style={StyleSheet.absoluteFill}>
                <Circle cx={92} cy={32} r={8} fill={sun} />
                <Path d="M0 87q15-7 30 0t30 0t30 0t30 0V120H0Z" fill={water} opacity={0.2} />
                <Path d="M0 99q20 6 40 0t40-1t40 1V120H0Z" fill={water} opacity={0.28} />
            </Svg>
            {children}
        </View>
    );
}
