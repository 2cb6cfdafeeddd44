import { screen, userEvent } from '@testing-library/react-native';

import { MonthCalendar } from '@/components/ui/MonthCalendar';

import { renderScreen } from '../../../../test/app/renderScreen';

const button = (name) => screen.getByRole('button', { name });

test('each day is a button that says its date, its state and what is on it', async () => {
    const onSelect = jest.fn();
    const days = { '2027-01-19': { dots: ['plain'], note: '1 session' }, '2027-01-20': { isDisabled: true } };
    renderScreen(
        <MonthCalendar today="2027-01-07" selected="2027-01-14" onSelect={onSelect} describeDay={(day) => days[day]} />,
    );

    await userEvent.press(button('Wednesday, January 20'));
    await userEvent.press(button('Tuesday, January 19, 1 session'));

    expect(onSelect.mock.calls).toEqual([['2027-01-19']]);
    expect(button('Thursday, January 14')).toBeSelected();
    expect(button('Today, Thursday, January 7')).not.toBeSelected();
});

test('months turn one at a time from the 31st, and only within the limits', async () => {
    const onMonthChange = jest.fn();
    renderScreen(
        <MonthCalendar
            today="2027-01-31"
            minDate="2027-01-31"
            maxDate="2027-02-10"
            onSelect={jest.fn()}
            onMonthChange={onMonthChange}
        />,
    );
    expect(button('Previous month')).toBeDisabled();

    await userEvent.press(button('Next month'));

    expect(onMonthChange.mock.calls).toEqual([['2027-02-01']]);
    expect(button('Wednesday, February 10')).toBeEnabled();
    expect(button('Thursday, February 11')).toBeDisabled();
    expect(button('Next month')).toBeDisabled();
});
