import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type TIcon } from './Icon';
import { Text } from './Text';
import { cn } from './cn';

interface ISectionLabelProps {
    children: ReactNode;
    icon?: TIcon;
    className?: string;
}

export function SectionLabel({ children, icon, className }: ISectionLabelProps): ReactElement {
    return (
        <View className={cn('mt-1.5 -mb-1 flex-row items-center gap-1.5 px-1', className)}>
            {icon && <Icon icon={icon} size={16} color="muted" />}
            <Text variant="label" isHeading className="shrink">
                {children}
            </Text>
        </View>
    );
}
