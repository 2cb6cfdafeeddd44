import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type TIcon } from './Icon';
import { Text } from './Text';
import { cn } from './cn';
import { TONES, type TTone } from './colors';

interface IChipProps {
    label: string;
    icon?: TIcon;
    tone?: TTone;
    className?: string;
}

export function Chip({ label, icon, tone = 'neutral', className }: IChipProps): ReactElement {
    const { ground, ink } = TONES[tone];
    // The outer row keeps the chip as wide as its words in a column, and lets a row align it.
    return (
        <View className={cn('max-w-full flex-row items-center', className)}>
            <View className={cn('min-h-6.5 shrink flex-row items-center gap-1.5 rounded-note px-2.5 py-1', ground)}>
                {icon && <Icon icon={icon} size={14} color={ink} strokeWidth={2.25} />}
                <Text variant="caption" weight="semibold" tone={ink} className="shrink">
                    {label}
                </Text>
            </View>
        </View>
    );
}
