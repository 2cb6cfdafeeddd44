import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';

import { serverNow } from '@/stores/clockStore';

import type { IDatePicker, IDatePickerOptions } from './options';

/** Android's dialog, or iOS's wheels in line, since a popover would open behind a sheet. */
export function useDatePicker({ date, minDate, maxDate, onPick }: IDatePickerOptions): IDatePicker {
    const { i18n } = useTranslation();
    const [hasWheels, setHasWheels] = useState(false);

    // The pickers work in the phone's zone, so a date goes in and comes out in that zone, and never shifts by a day.
    const props = {
        mode: 'date' as const,
        value: date ? parseISO(date) : new Date(serverNow()),
        minimumDate: minDate ? parseISO(minDate) : undefined,
        maximumDate: maxDate ? parseISO(maxDate) : undefined,
        onValueChange: (_event: unknown, picked: Date) => onPick(lightFormat(picked, 'yyyy-MM-dd')),
    };

    return {
        open() {
            Keyboard.dismiss();
            if (Platform.OS === 'android') DateTimePickerAndroid.open(props);
            else setHasWheels(!hasWheels);
        },
        view: hasWheels && <DateTimePicker {...props} display="spinner" locale={i18n.language} />,
    };
}
