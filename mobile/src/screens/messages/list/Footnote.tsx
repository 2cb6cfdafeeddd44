import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text, type TIcon } from '@/components/ui';

interface IFootnoteProps {
    children: string;
    icon?: TIcon;
    tone?: 'muted' | 'danger';
}

export function Footnote({ children, icon, tone = 'muted' }: IFootnoteProps): ReactElement {
    return (
        <View className="max-w-full flex-row items-center gap-1 px-1">
            {icon && <Icon icon={icon} size={14} color={tone} />}
            <Text variant="micro" tone={tone} className="shrink">
                {children}
            </Text>
        </View>
    );
}
