import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IOption } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { cn } from './cn';
import { useRoom } from './room';

interface ISegmentedProps<TValue> {
    label: string;
    options: readonly IOption<TValue>[];
    value: TValue;
    onChange: (value: NoInfer<TValue>) => void;
    className?: string;
}

export function Segmented<TValue extends string | number>({
    label,
    options,
    value,
    onChange,
    className,
}: ISegmentedProps<TValue>): ReactElement {
    const { hasLargeText } = useRoom();

    return (
        <View
            role="tablist"
            aria-label={label}
            className={cn('flex-row flex-wrap rounded-card bg-surface-secondary p-0.75', className)}
        >
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="tab"
                        aria-selected={isSelected}
                        onPress={() => onChange(option.value)}
                        className={cn(
                            'flex-auto justify-center rounded-full px-1',
                            hasLargeText && 'min-w-1/2',
                            isSelected && 'bg-surface shadow-surface',
                        )}
                    >
                        <Text
                            variant="secondary"
                            weight="semibold"
                            tone={isSelected ? 'accent' : 'muted'}
                            className="text-center"
                        >
                            {option.label}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}
