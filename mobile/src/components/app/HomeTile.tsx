import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, cn, Icon, Text, type TIcon, useRoom } from '@/components/ui';

interface IHomeTileProps {
    icon: TIcon;
    title: string;
    subtitle: string;
    /** In the top corner, such as a Badge. */
    accessory?: ReactNode;
    onPress: () => void;
}

/** A shortcut that shares a row of Home with another, unless it is cramped. */
export function HomeTile({ icon, title, subtitle, accessory, onPress }: IHomeTileProps): ReactElement {
    return (
        <Card onPress={onPress} className={cn('gap-0.5 py-3', !useRoom().isCramped && 'flex-1')}>
            <View className="flex-row items-center gap-2">
                <Icon icon={icon} color="accent" />
                <Text weight="semibold" className="flex-1">
                    {title}
                </Text>
                {accessory}
            </View>
            <Text variant="secondary" tone="muted">
                {subtitle}
            </Text>
        </Card>
    );
}
