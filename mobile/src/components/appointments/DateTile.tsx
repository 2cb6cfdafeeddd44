import type { ReactElement } from 'react';
import { View } from 'react-native';

import { cn, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

export function DateTile({ when, isSoft }: { when: string; isSoft?: boolean }): ReactElement {
    const format = useFormat();
    const tone = isSoft ? 'accent' : 'accent-foreground';
    return (
        <View
            className={cn(
                'min-w-13 items-center rounded-tile px-1.5 pt-2 pb-1',
                isSoft ? 'bg-accent-soft' : 'bg-accent',
            )}
        >
            <Text variant="label" tone={tone} maxFontSizeMultiplier={1.4}>
                {format.shortMonth(when)}
            </Text>
            <Text variant="heading" tone={tone} maxFontSizeMultiplier={1.4} isHeading={false}>
                {format.dayOfMonth(when)}
            </Text>
        </View>
    );
}
