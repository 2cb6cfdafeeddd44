import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text, type TIcon, Touchable } from '@/components/ui';

interface IHeaderPillProps {
    icon: TIcon;
    label: string;
    accessibilityLabel?: string;
    onPress: () => void;
}

export function HeaderPill({ icon, label, accessibilityLabel, onPress }: IHeaderPillProps): ReactElement {
    return (
        <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} className="justify-center rounded-full">
            <View className="min-h-8.5 flex-row items-center gap-1.5 rounded-full border border-border bg-surface pr-3 pl-2.5">
                <Icon icon={icon} size={18} color="accent" />
                <Text variant="caption" weight="semibold" tone="accent" maxFontSizeMultiplier={1.4}>
                    {label}
                </Text>
            </View>
        </Touchable>
    );
}
