import type { ReactElement } from 'react';

import { Icon, type TIcon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { cn } from './cn';
import type { ILook } from './colors';
import { memoControl } from './memoControl';
import { selectedState } from './selectedState';

const VARIANTS = {
    outline: { ground: 'border-field-border bg-surface', ink: 'foreground' },
    soft: { ground: 'border-accent-soft bg-accent-soft', ink: 'accent' },
    accent: { ground: 'border-accent bg-surface', ink: 'accent' },
} satisfies Record<string, ILook>;

const SELECTED: ILook = { ground: 'border-accent bg-accent', ink: 'accent-foreground' };

interface IPillProps {
    label: string;
    onPress: () => void;
    variant?: keyof typeof VARIANTS;
    icon?: TIcon;
    trailingIcon?: TIcon;
    isSelected?: boolean;
    isDisabled?: boolean;
    accessibilityLabel?: string;
    className?: string;
}

export const Pill = memoControl(function Pill({
    label,
    onPress,
    variant = 'outline',
    icon,
    trailingIcon,
    isSelected,
    isDisabled,
    accessibilityLabel,
    className,
}: IPillProps): ReactElement {
    const { ground, ink } = isSelected ? SELECTED : VARIANTS[variant];
    return (
        <Touchable
            aria-label={accessibilityLabel}
            {...selectedState(isSelected)}
            disabled={isDisabled}
            onPress={() => onPress()}
            className={cn(
                'max-w-full flex-row items-center justify-center gap-1.5 rounded-card border px-3 py-1.5',
                ground,
                isDisabled && 'opacity-50',
                className,
            )}
        >
            {icon && <Icon icon={icon} size={16} color={ink} />}
            <Text variant="secondary" weight="semibold" tone={ink} className="shrink text-center">
                {label}
            </Text>
            {trailingIcon && <Icon icon={trailingIcon} size={16} color={ink} />}
        </Touchable>
    );
});
