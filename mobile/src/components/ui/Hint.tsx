import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FirstLine } from './FirstLine';
import { Icon, type TIcon } from './Icon';
import { Text } from './Text';
import { cn } from './cn';

interface IHintProps {
    children: ReactNode;
    icon?: TIcon;
    isCentered?: boolean;
    className?: string;
}

export function Hint({ children, icon, isCentered, className }: IHintProps): ReactElement {
    return (
        <View className={cn('flex-row gap-1.5 px-1', isCentered && 'justify-center', className)}>
            {icon && (
                <FirstLine>
                    <Icon icon={icon} size={16} color="muted" />
                </FirstLine>
            )}
            <Text variant="secondary" tone="muted" className={cn('shrink', isCentered && !icon && 'text-center')}>
                {children}
            </Text>
        </View>
    );
}
