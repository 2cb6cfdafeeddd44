import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { cn } from './cn';

interface IValueRowProps {
    label: string;
    value: string;
    isStrong?: boolean;
    className?: string;
}

export function ValueRow({ label, value, isStrong, className }: IValueRowProps): ReactElement {
    const weight = isStrong ? 'semibold' : 'regular';
    return (
        <View accessible className={cn('flex-row flex-wrap items-center justify-between gap-x-4 py-3', className)}>
            <Text tone={isStrong ? 'foreground' : 'muted'} weight={weight} className="shrink">
                {label}
            </Text>
            <Text weight={weight} className="shrink">
                {value}
            </Text>
        </View>
    );
}
