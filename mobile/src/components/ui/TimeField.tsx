import { SLOT_STEP_MINUTES } from '@leeward/core/scheduling/policy';
import { MINUTE, MINUTES_PER_DAY } from '@leeward/core/time/units';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { Platform, View } from 'react-native';

import { FieldButton } from './FieldButton';
import { cn } from './cn';
import { useColor } from './colors';
import type { ITimeFieldProps } from './timeFieldProps';

/** The picker wants an instant. It gets one in UTC, where no clock ever changes. */
const ANY_MIDNIGHT = Date.UTC(2001, 0);

/** Android opens a dialog. iOS unfolds its wheels under the field, and they need the whole row. */
export function TimeField({ value, onChange, spell, isEnd, className, ...field }: ITimeFieldProps): ReactElement {
    const [hasWheels, setHasWheels] = useState(false);
    const textColor = useColor('foreground');

    const picker = {
        mode: 'time',
        display: 'spinner',
        timeZoneName: 'UTC',
        minuteInterval: SLOT_STEP_MINUTES,
        value: new Date(ANY_MIDNIGHT + value * MINUTE),
        onValueChange(_event: unknown, picked: Date): void {
            const steps = Math.round(picked.getTime() / MINUTE / SLOT_STEP_MINUTES);
            const minute = (steps * SLOT_STEP_MINUTES) % MINUTES_PER_DAY;
            onChange(isEnd && minute === 0 ? MINUTES_PER_DAY : minute);
        },
    } as const;

    const open = (): void => {
        // As a component, Android's dialog would go back to `value` whenever the field is drawn again.
        if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
        else setHasWheels(!hasWheels);
    };

    return (
        <View className={cn(className, hasWheels && 'basis-full')}>
            <FieldButton {...field} value={spell(value)} icon={Clock} onPress={open} />
            {hasWheels && <DateTimePicker {...picker} textColor={textColor} />}
        </View>
    );
}
