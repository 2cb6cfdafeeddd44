import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { cn, Text } from '@/components/ui';

interface IScreenTitleProps {
    title: string;
    overline?: string;
    subtitle?: ReactNode;
    action?: ReactNode;
    className?: string;
}

export function ScreenTitle({ title, overline, subtitle, action, className }: IScreenTitleProps): ReactElement {
    return (
        <View className={cn('gap-1.5', className)}>
            <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
                <View className="shrink">
                    {!!overline && (
                        <Text variant="secondary" tone="muted">
                            {overline}
                        </Text>
                    )}
                    <Text variant="title">{title}</Text>
                </View>
                {action}
            </View>
            {!!subtitle && <Text tone="muted">{subtitle}</Text>}
        </View>
    );
}
