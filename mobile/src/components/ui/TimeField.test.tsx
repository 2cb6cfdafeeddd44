import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TimeField } from './TimeField';
import { renderScreen } from '../../../../test/app/renderScreen';

test.each([
    ['a quarter hour', false, '2001-01-01T13:45Z', 825],
    ['midnight as a start', false, '2001-01-01T00:00Z', 0],
    ['midnight as an end', true, '2001-01-01T00:00Z', 1440],
    ['an end that was wound back from midnight', true, '2001-01-02T23:00Z', 1380],
    ['a typed minute between the steps', false, '2001-01-01T09:08Z', 555],
])('the phone’s picker gives %s', (_, isEnd, picked, minute) => {
    const onChange = jest.fn();
    renderScreen(<TimeField label="Time" value={540} spell={String} isEnd={isEnd} onChange={onChange} />);

    fireEvent.press(screen.getByRole('button', { name: 'Time, 540' }));
    const picker =
        Platform.OS === 'android'
            ? DateTimePickerAndroid.open.mock.lastCall[0]
            : screen.UNSAFE_getByType(DateTimePicker).props;
    expect(picker).toMatchObject({ timeZoneName: 'UTC', value: new Date('2001-01-01T09:00Z') });
    picker.onValueChange({}, new Date(picked));

    expect(onChange).toHaveBeenCalledWith(minute);
});
