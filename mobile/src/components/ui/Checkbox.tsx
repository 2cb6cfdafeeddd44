import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CheckMark } from './CheckMark';
import { Field } from './Field';
import { FirstLine } from './FirstLine';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ICheckboxProps {
    label: string;
    description?: string;
    isChecked: boolean;
    onChange: (isChecked: boolean) => void;
    error?: string;
    className?: string;
}

export function Checkbox({ label, description, isChecked, onChange, ...field }: ICheckboxProps): ReactElement {
    return (
        <Field {...field}>
            <Touchable
                role="checkbox"
                aria-checked={isChecked}
                onPress={() => onChange(!isChecked)}
                className="flex-row gap-3 py-2.75"
            >
                <FirstLine of="body">
                    <CheckMark isChecked={isChecked} isSquare />
                </FirstLine>
                <View className="flex-1">
                    <Text>{label}</Text>
                    {!!description && (
                        <Text variant="secondary" tone="muted">
                            {description}
                        </Text>
                    )}
                </View>
            </Touchable>
        </Field>
    );
}
