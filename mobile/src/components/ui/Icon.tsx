import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { type TColor, useColor } from './colors';

export type TIcon = LucideIcon;

interface IIconProps {
    icon: TIcon;
    size?: number;
    color?: TColor;
    fill?: TColor;
    strokeWidth?: number;
    className?: string;
}

/** Never spoken: the control or the words beside an icon carry its meaning. */
export const Icon = memo(function Icon({
    icon: Glyph,
    size = 20,
    color = 'foreground',
    fill,
    strokeWidth = 2,
    className,
}: IIconProps): ReactElement {
    const strokeColor = useColor(color);
    const fillColor = useColor(fill ?? color);
    return (
        <View aria-hidden className={className}>
            <Glyph size={size} color={strokeColor} fill={fill ? fillColor : 'none'} strokeWidth={strokeWidth} />
        </View>
    );
});
