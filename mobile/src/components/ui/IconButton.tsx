import type { ReactElement } from 'react';

import { Icon, type TIcon } from './Icon';
import { Touchable } from './Touchable';
import { cn } from './cn';
import { type TColor, TONES, type TTone } from './colors';
import { memoControl } from './memoControl';

interface IIconButtonProps {
    icon: TIcon;
    label: string;
    onPress: () => void;
    tone?: TTone;
    color?: TColor;
    size?: 'md' | 'lg';
    isDisabled?: boolean;
    className?: string;
}

export const IconButton = memoControl(function IconButton({
    icon,
    label,
    onPress,
    tone,
    color,
    size = 'md',
    isDisabled,
    className,
}: IIconButtonProps): ReactElement {
    const look = tone && TONES[isDisabled ? 'neutral' : tone];
    const isLarge = size === 'lg';
    return (
        <Touchable
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            className={cn(
                'items-center justify-center rounded-full',
                isLarge ? 'size-14' : 'size-11',
                look?.ground,
                isDisabled && 'opacity-60',
                className,
            )}
        >
            <Icon icon={icon} size={isLarge ? 24 : 22} color={isDisabled ? 'muted' : (color ?? look?.ink)} />
        </Touchable>
    );
});
