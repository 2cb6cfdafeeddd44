import { CODE_LENGTH } from '@leeward/core/auth/policy';
import { type ReactElement, type Ref, useId, useState } from 'react';
import { TextInput, View } from 'react-native';

import { Field, FieldEdge } from './Field';
import { Text } from './Text';

interface ICodeInputProps {
    label: string;
    value: string;
    onChange: (code: string) => void;
    onComplete?: (code: string) => void;
    error?: string;
    autoFocus?: boolean;
    className?: string;
    ref?: Ref<TextInput>;
}

/** One real input lies unseen over six drawn boxes, so pasting, autofill and screen readers meet a single field. */
export function CodeInput({
    label,
    value,
    onChange,
    onComplete,
    error,
    className,
    ...input
}: ICodeInputProps): ReactElement {
    const [isFocused, setIsFocused] = useState(false);
    const notesId = useId();
    const activeBox = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : undefined;

    // There is no maxLength, which would cut "123 456" short before its space is dropped.
    const accept = (text: string): void => {
        const code = text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
        if (code === value) return;
        onChange(code);
        if (code.length === CODE_LENGTH) onComplete?.(code);
    };

    return (
        <Field error={error} notesId={notesId} className={className}>
            <View>
                <View aria-hidden className="flex-row gap-2">
                    {Array.from({ length: CODE_LENGTH }, (_, box) => (
                        <View key={box} className="min-h-15 flex-1 items-center justify-center">
                            <FieldEdge isFocused={box === activeBox} isInvalid={!!error} />
                            {box < value.length ? (
                                <Text variant="heading" isHeading={false}>
                                    {value[box]}
                                </Text>
                            ) : (
                                box === activeBox && <View className="h-6.5 w-0.5 bg-accent" />
                            )}
                        </View>
                    ))}
                </View>
                <TextInput
                    aria-label={label}
                    aria-invalid={!!error}
                    aria-describedby={error ? notesId : undefined}
                    value={value}
                    onChangeText={accept}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    inputMode="numeric"
                    autoComplete="one-time-code"
                    caretHidden
                    // iOS sends no touch to a view that is wholly transparent.
                    className="absolute inset-0 text-[16px] text-transparent opacity-[0.02] web:opacity-0"
                    {...input}
                />
            </View>
        </Field>
    );
}
