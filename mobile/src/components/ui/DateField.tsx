import { readingsOf } from '@leeward/core/intake/typedDate';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';

import { IconButton } from './IconButton';
import { Pill } from './Pill';
import { Text } from './Text';
import { type ITextFieldProps, TextField } from './TextField';
import type { IDateLimits } from './datePicker/options';
import { useDatePicker } from './datePicker/useDatePicker';
import { useAnnouncement } from './useAnnouncement';

interface IDateFieldProps extends IDateLimits, Omit<ITextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
    /** yyyy-MM-dd once the text means exactly one date, and until then the text itself. Check it with `typedDate`. */
    value: string;
    onChange: (value: string) => void;
    /** Where the picker starts while the field holds no date. */
    startDate?: string;
}

/** A date that can be typed in any usual way, or picked. It says what it understood, and asks when in doubt. */
export function DateField({
    value,
    onChange,
    onBlur,
    minDate,
    maxDate,
    startDate,
    hint,
    error,
    className,
    ...field
}: IDateFieldProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    // What is being typed stays as typed, and is spelled out once the field is left.
    const [typing, setTyping] = useState<{ text: string; value: string }>();

    const readings = readingsOf(value);
    const date = readings.length === 1 ? readings[0] : undefined;
    const spelled = date && format.fullDate(date);
    const text = typing?.value === value ? typing.text : (spelled ?? value);
    const echo = spelled === text ? undefined : spelled;
    useAnnouncement(echo);
    const isAmbiguous = readings.length > 1;
    // One line either way, so that the choices stay under the finger when leaving the field turns it red.
    const question = { [error ? 'error' : 'hint']: t('dateField.which') };
    const picker = useDatePicker({ date: date ?? startDate ?? minDate, minDate, maxDate, onPick: onChange });

    const type = (typed: string): void => {
        const [only, other] = readingsOf(typed);
        const understood = only && !other ? only : typed;
        setTyping({ text: typed, value: understood });
        onChange(understood);
    };

    return (
        <View className={className}>
            <TextField
                value={text}
                onChangeText={type}
                onBlur={(event) => {
                    setTyping(undefined);
                    onBlur?.(event);
                }}
                placeholder={t('dateField.placeholder')}
                keyboardType="numbers-and-punctuation"
                autoCorrect={false}
                labelAccessory={
                    // Beside the label, so that nothing below moves when it comes and goes.
                    echo && (
                        <Text variant="secondary" weight="semibold" tone="accent">
                            {echo}
                        </Text>
                    )
                }
                {...(isAmbiguous ? question : { hint, error })}
                trailing={
                    <IconButton icon={Calendar} color="muted" label={t('dateField.pick')} onPress={picker.open} />
                }
                {...field}
            />
            {isAmbiguous && (
                <View className="mt-2 flex-row flex-wrap gap-2">
                    {readings.map((reading) => (
                        <Pill
                            key={reading}
                            variant="accent"
                            label={format.fullDate(reading)}
                            onPress={() => onChange(reading)}
                        />
                    ))}
                </View>
            )}
            {picker.view}
        </View>
    );
}
