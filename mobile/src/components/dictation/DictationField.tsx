import { type ReactElement, type ReactNode, useId } from 'react';
import { View } from 'react-native';

import { cn, type ITextFieldProps, TextField, useRoom } from '@/components/ui';
import { type IDictationOptions, useDictation } from '@/hooks/dictation/useDictation';
import { useInterruptions } from '@/hooks/dictation/useInterruptions';

import { DictationStatus } from './DictationStatus';
import { MicrophoneButton } from './MicrophoneButton';
import { useCaretInView } from './useCaretInView';

// Each grows with its text and then scrolls, so that Done is never pushed out of sight.
const HEIGHTS = { short: 'min-h-24 max-h-48', tall: 'min-h-56 max-h-80', composer: 'min-h-12 max-h-36' };

interface IDictationFieldProps extends IDictationOptions, Omit<ITextFieldProps, keyof IDictationOptions> {
    variant?: keyof typeof HEIGHTS;
    /** A composer's buttons, on either side of the input. */
    leading?: ReactNode;
    trailing?: ReactNode;
}

/** A text field that can be spoken into. Spoken words reach `onChangeText` as they are heard, like typed ones. */
export function DictationField({
    variant = 'short',
    leading,
    trailing,
    className,
    inputClassName,
    editable = true,
    ...field
}: IDictationFieldProps): ReactElement {
    const id = useId();
    const { driver, start, input } = useDictation(field);
    useInterruptions(driver, editable);
    useCaretInView(id, input.selection?.end);
    const height = HEIGHTS[useRoom().isShort && variant === 'tall' ? 'short' : variant];
    const isComposer = variant === 'composer';

    const status = (
        <DictationStatus
            driver={driver}
            maxLength={field.maxLength}
            isCompact={variant !== 'tall'}
            isEditable={editable}
        />
    );
    const textField = (
        <TextField
            isLabelHidden={isComposer}
            {...field}
            {...input}
            id={id}
            multiline
            editable={editable}
            className={isComposer ? 'flex-1' : undefined}
            inputClassName={cn('web:field-sizing-content', height, inputClassName)}
            trailing={<MicrophoneButton driver={driver} onStart={start} isBare={isComposer} isDisabled={!editable} />}
        />
    );

    return isComposer ? (
        <View className={cn('gap-2', className)}>
            {status}
            <View className="flex-row items-end gap-2">
                {!!leading && <View className="min-h-12 justify-center">{leading}</View>}
                {textField}
                {!!trailing && <View className="min-h-12 justify-center">{trailing}</View>}
            </View>
        </View>
    ) : (
        <View className={cn('gap-2', className)}>
            {textField}
            {status}
        </View>
    );
}
