import { Button as HeroButton } from 'heroui-native/button';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type TIcon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { cn } from './cn';
import { type ILook, TONES } from './colors';
import { memoControl } from './memoControl';

const VARIANTS = {
    primary: TONES['accent-solid'],
    soft: TONES.accent,
    outline: { ground: 'border border-field-border bg-surface', ink: 'foreground' },
    ghost: { ground: 'bg-transparent', ink: 'accent' },
    link: { ground: 'min-h-11 rounded-lg bg-transparent px-1', ink: 'accent' },
    danger: TONES['danger-solid'],
    'danger-soft': TONES.danger,
    'on-hero': { ground: 'bg-hero-foreground', ink: 'hero' },
} satisfies Record<string, ILook>;

type TVariant = keyof typeof VARIANTS;

const DISABLED: ILook = { ground: 'border border-border bg-surface-secondary', ink: 'muted' };

const DISABLED_VARIANTS: Partial<Record<TVariant, ILook>> = {
    ghost: { ...VARIANTS.ghost, ink: 'muted' },
    link: { ...VARIANTS.link, ink: 'muted' },
    'on-hero': { ground: 'border border-hero-muted/30 bg-hero', ink: 'hero-muted' },
};

// HeroUI fades a disabled button until it is hard to read. Ours changes colour instead.
const UNFADED = { opacity: 1 };

export interface IButtonProps {
    label: string;
    onPress: () => void;
    variant?: TVariant;
    size?: 'md' | 'sm';
    icon?: TIcon;
    /** Ignores presses but keeps the focus, so that a screen reader does not lose its place. */
    isBusy?: boolean;
    isDisabled?: boolean;
    accessibilityLabel?: string;
    className?: string;
}

export const Button = memoControl(function Button({
    label,
    onPress,
    variant = 'primary',
    size = 'md',
    icon,
    isBusy = false,
    isDisabled = false,
    accessibilityLabel = label,
    className,
}: IButtonProps): ReactElement {
    const { ground, ink } = isDisabled ? (DISABLED_VARIANTS[variant] ?? DISABLED) : VARIANTS[variant];
    const isSmall = size === 'sm';
    return (
        <HeroButton
            variant="ghost"
            feedbackVariant="scale"
            size={size}
            aria-label={accessibilityLabel}
            aria-busy={isBusy}
            isDisabled={isDisabled}
            onPress={() => {
                if (!isBusy) onPress();
            }}
            className={cn(
                'h-auto max-w-full min-w-11 px-4 py-2 active:opacity-80',
                isSmall ? 'min-h-11' : 'min-h-12',
                ground,
                className,
            )}
            style={isDisabled && UNFADED}
        >
            {isBusy ? (
                <View aria-hidden>
                    <Spinner color={ink} />
                </View>
            ) : (
                icon && <Icon icon={icon} size={isSmall ? 18 : 20} color={ink} />
            )}
            <Text variant={isSmall ? 'compact' : 'body'} weight="semibold" tone={ink} className="shrink text-center">
                {label}
            </Text>
        </HeroButton>
    );
});
