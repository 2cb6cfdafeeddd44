import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { cn } from './cn';

interface IStepProgressProps {
    /** Counted from 1. */
    step: number;
    total: number;
    label: string;
    detail?: string;
    className?: string;
}

export function StepProgress({ step, total, label, detail, className }: IStepProgressProps): ReactElement {
    return (
        <View className={cn('gap-2', className)}>
            <View
                role="progressbar"
                aria-label={label}
                aria-valuemin={0}
                aria-valuemax={total}
                aria-valuenow={step}
                className="flex-row gap-1"
            >
                {Array.from({ length: total }, (_, index) => (
                    <View
                        key={index}
                        className={cn('h-1.5 flex-1 rounded-full', index < step ? 'bg-accent' : 'bg-border')}
                    />
                ))}
            </View>
            <View className="flex-row flex-wrap justify-between gap-x-3">
                <Text variant="secondary" weight="semibold" tone="accent">
                    {label}
                </Text>
                <Text variant="secondary" tone="muted" className="shrink">
                    {detail}
                </Text>
            </View>
        </View>
    );
}

interface IProgressBarProps {
    /** From 0 to 1. */
    value: number;
    label: string;
    className?: string;
}

export function ProgressBar({ value, label, className }: IProgressBarProps): ReactElement {
    const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            className={cn('h-2 overflow-hidden rounded-full bg-surface-secondary', className)}
        >
            <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
        </View>
    );
}
