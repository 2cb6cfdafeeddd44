import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, IconTile, Text, type TIcon } from '@/components/ui';

interface IHomeTileProps {
    icon: TIcon;
    title: string;
    subtitle: string;
    /** In the top corner, such as a Badge. */
    accessory?: ReactNode;
    onPress: () => void;
}

/** A shortcut that shares a row of Home with another. */
export function HomeTile({ icon, title, subtitle, accessory, onPress }: IHomeTileProps): ReactElement {
    return (
        <Card onPress={onPress} className="flex-1">
            <IconTile icon={icon} />
            <Text weight="semibold" className="mt-2">
                {title}
            </Text>
            <Text variant="secondary" tone="muted">
                {subtitle}
            </Text>
            <View className="absolute top-4 right-4">{accessory}</View>
        </Card>
    );
}
