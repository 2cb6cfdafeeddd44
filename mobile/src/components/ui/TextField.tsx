import { type ReactElement, type ReactNode, type Ref, use, useId, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { reportTyping } from '@/native/activity';

import { Field, FieldEdge, type IFieldProps } from './Field';
import { Icon, type TIcon } from './Icon';
import { InSheetContext } from './Sheet';
import { SheetInput } from './SheetInput';
import { cn } from './cn';
import { useColor } from './colors';
import { useRoom } from './room';

export interface ITextFieldProps extends IFieldProps, TextInputProps {
    label: string;
    isLabelHidden?: boolean;
    icon?: TIcon;
    trailing?: ReactNode;
    inputClassName?: string;
    ref?: Ref<TextInput>;
}

export function TextField({
    label,
    isLabelHidden,
    isOptional,
    labelAccessory,
    hint,
    error,
    icon,
    trailing,
    className,
    inputClassName,
    onFocus,
    onBlur,
    ...input
}: ITextFieldProps): ReactElement {
    const Input = use(InSheetContext) ? SheetInput : TextInput;
    const [isFocused, setIsFocused] = useState(false);
    const shownIcon = useRoom().hasLargeText ? undefined : icon;
    const notesId = useId();
    const placeholderColor = useColor('muted');

    return (
        <Field
            label={isLabelHidden ? undefined : label}
            {...{ isOptional, labelAccessory, hint, error, notesId, className }}
        >
            <View className="flex-row">
                <FieldEdge isFocused={isFocused} isInvalid={!!error} />
                {shownIcon && (
                    <Icon
                        icon={shownIcon}
                        color="muted"
                        className="pointer-events-none absolute inset-y-0 left-3.5 justify-center"
                    />
                )}
                <Input
                    aria-label={label}
                    aria-invalid={!!error}
                    aria-describedby={error || hint ? notesId : undefined}
                    placeholderTextColor={placeholderColor}
                    textAlignVertical={input.multiline ? 'top' : 'center'}
                    onChange={reportTyping}
                    onFocus={(event) => {
                        setIsFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setIsFocused(false);
                        onBlur?.(event);
                    }}
                    className={cn(
                        'relative min-h-12 min-w-0 flex-1 px-3.5 py-3 text-[1rem] text-foreground web:font-sans web:outline-none',
                        input.multiline && 'min-h-24 leading-[1.5rem] web:resize-none',
                        shownIcon && 'pl-11',
                        !!trailing && 'pr-1',
                        inputClassName,
                    )}
                    {...input}
                />
                {!!trailing && (
                    <View
                        className={cn(
                            'min-w-12 items-center p-0.5',
                            input.multiline ? 'justify-end p-1.5' : 'justify-center',
                        )}
                    >
                        {trailing}
                    </View>
                )}
            </View>
        </Field>
    );
}
