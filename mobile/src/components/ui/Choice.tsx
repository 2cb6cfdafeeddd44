import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { View } from 'react-native';

import { CheckMark } from './CheckMark';
import { ListRow } from './ListRow';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { cn } from './cn';
import { useRoom } from './room';

const SideBySideContext = createContext(false);

interface IChoiceGroupProps {
    label: string;
    children: ReactNode;
    isRow?: boolean;
    isMultiple?: boolean;
    className?: string;
}

export function ChoiceGroup({
    label,
    children,
    isRow = false,
    isMultiple,
    className,
}: IChoiceGroupProps): ReactElement {
    const { isCramped, isShort } = useRoom();
    const isSideBySide = isRow && !isCramped;
    return (
        <View
            role={isMultiple ? 'group' : 'radiogroup'}
            aria-label={label}
            className={cn(isShort ? 'gap-2' : 'gap-3', isSideBySide && 'flex-row', className)}
        >
            <SideBySideContext value={isSideBySide}>{children}</SideBySideContext>
        </View>
    );
}

interface IChoiceProps {
    title: string;
    subtitle?: string;
    isSelected: boolean;
    onPress: () => void;
    isDisabled?: boolean;
    className?: string;
}

export function ChoiceCard({
    title,
    subtitle,
    isSelected,
    onPress,
    isMultiple,
    isDisabled,
    className,
}: IChoiceProps & { isMultiple?: boolean }): ReactElement {
    const isSideBySide = use(SideBySideContext);
    const { isShort } = useRoom();
    return (
        <Touchable
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onPress()}
            className={cn(
                'min-h-16 gap-0.5 rounded-panel',
                isSideBySide ? 'flex-1' : 'justify-center',
                // The padding gives back what the thicker edge takes, so nothing shifts.
                isSelected
                    ? 'border-2 border-accent bg-accent-soft p-[15px]'
                    : 'border border-field-border bg-surface p-4',
                isShort && ['min-h-12', isSelected ? 'py-[9px]' : 'py-2.5'],
                isDisabled && 'opacity-60',
                className,
            )}
        >
            <View className="flex-row items-center gap-2">
                <Text
                    variant={isSideBySide ? 'subheading' : 'body'}
                    weight={isSelected || subtitle ? 'semibold' : undefined}
                    className="flex-1"
                >
                    {title}
                </Text>
                <CheckMark isChecked={isSelected} isSquare={isMultiple} />
            </View>
            {!!subtitle && (
                <Text variant="secondary" tone="muted">
                    {subtitle}
                </Text>
            )}
        </Touchable>
    );
}

export function RadioRow({ isSelected, ...row }: IChoiceProps): ReactElement {
    return (
        <ListRow
            role="radio"
            aria-checked={isSelected}
            trailing={<CheckMark isChecked={isSelected} />}
            hasChevron={false}
            {...row}
        />
    );
}
