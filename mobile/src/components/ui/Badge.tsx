import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { cn } from './cn';

const MOST_SHOWN = 99;

export function Badge({ count, className }: { count: number; className?: string }): ReactElement | null {
    if (count <= 0) return null;
    return (
        <View className={cn('min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1', className)}>
            <Text variant="micro" weight="bold" tone="accent-foreground" maxFontSizeMultiplier={1.3}>
                {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
            </Text>
        </View>
    );
}
