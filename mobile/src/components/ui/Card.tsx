import { Surface } from 'heroui-native/surface';
import { memo, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Touchable } from './Touchable';
import { cn } from './cn';
import { TONES, type TTone } from './colors';

interface IPanelProps extends ViewProps {
    tone?: TTone;
}

interface ICardProps extends IPanelProps {
    onPress?: () => void;
}

export function Card({ tone, onPress, className, ...props }: ICardProps): ReactElement {
    const classes = cn('rounded-card bg-surface p-4 shadow-surface', tone && TONES[tone].ground, className);
    if (onPress) return <Touchable onPress={() => onPress()} className={classes} {...props} />;
    return <Surface className={classes} {...props} />;
}

/** An inset area of a card, sheet or dialog. */
export function Panel({ tone, className, ...props }: IPanelProps): ReactElement {
    return <View className={cn('rounded-panel bg-background p-4', tone && TONES[tone].ground, className)} {...props} />;
}

export const Divider = memo(function Divider({ className }: { className?: string }): ReactElement {
    return <View className={cn('h-px bg-separator', className)} />;
});
