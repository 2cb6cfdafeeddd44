import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { type ITextFieldProps, TextField } from './TextField';
import { useValidationMessage } from './useValidationMessage';

interface IFormFieldProps<TValues extends FieldValues, TOutput> extends Omit<ITextFieldProps, 'value'> {
    control: Control<TValues, unknown, TOutput>;
    name: FieldPath<TValues>;
}

export function FormField<TValues extends FieldValues, TOutput>({
    control,
    name,
    error,
    onChangeText,
    onBlur,
    ref,
    ...props
}: IFormFieldProps<TValues, TOutput>): ReactElement {
    const {
        field: { ref: formRef, ...field },
        fieldState,
    } = useController({ control, name });
    const messageOf = useValidationMessage();

    // The form focuses the first wrong field, and the caller may move the focus from field to field.
    const input = useRef<TextInput>(null);
    useImperativeHandle<TextInput | null, TextInput | null>(formRef, () => input.current, []);
    useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current, []);

    return (
        <TextField
            ref={input}
            value={field.value ?? ''}
            onChangeText={(text) => {
                field.onChange(text);
                onChangeText?.(text);
            }}
            onBlur={(event) => {
                field.onBlur();
                onBlur?.(event);
            }}
            error={error ?? messageOf(fieldState.error)}
            {...props}
        />
    );
}
