import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { cn, type TColor, useColor } from '@/components/ui';

const CRESTS = {
    ripple: 'M0 9Q45 -3 95 6T195 8T295 7T390 6',
    swell: 'M0 6Q60 22 130 10T260 3T390 8',
    shore: 'M0 12Q65 -6 150 6T290 15T390 6',
};

interface IWavesProps {
    height: number;
    color?: TColor;
    crest?: keyof typeof CRESTS;
    className?: string;
}

/** One band of water along the bottom of its parent, stretched to any width. */
export function Waves({ height, color = 'hero-wave', crest = 'ripple', className }: IWavesProps): ReactElement {
    const fill = useColor(color);
    return (
        <View aria-hidden className={cn('pointer-events-none absolute inset-x-0 bottom-0', className)}>
            <Svg viewBox={`0 0 390 ${height}`} width="100%" height={height} preserveAspectRatio="none">
                <Path d={`${CRESTS[crest]}V${height}H0Z`} fill={fill} />
            </Svg>
        </View>
    );
}
