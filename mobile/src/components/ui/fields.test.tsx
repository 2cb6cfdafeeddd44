import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, CodeInput, FormField, Select } from '@/components/ui';
import { usStates, validation } from '@/i18n/en';

import { renderScreen } from '../../../../test/app/renderScreen';

function Code({ onComplete }) {
    const [code, setCode] = useState('');
    return <CodeInput label="Code" value={code} onChange={setCode} onComplete={onComplete} />;
}

test.each(['482719', ' 482 719 ', '482-719', 'Your code: 482719.', '４８２７１９'])(
    'a code pasted as "%s" is complete',
    (pasted) => {
        const onComplete = jest.fn();
        renderScreen(<Code onComplete={onComplete} />);

        fireEvent.changeText(screen.getByLabelText('Code'), pasted);
        fireEvent.changeText(screen.getByLabelText('Code'), '4827190');

        expect(onComplete.mock.calls).toEqual([['482719']]);
    },
);

function Form({ rule }) {
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(z.object({ answer: rule })),
        defaultValues: { answer: 'sam' },
    });
    return (
        <>
            <FormField control={control} name="answer" label="Answer" />
            <Button label="Save" onPress={handleSubmit(jest.fn())} />
        </>
    );
}

test.each([
    [validation.required, z.string().min(4, 'required')],
    [validation.tooLong, z.string().max(2)],
    [validation.invalid, z.uuid()],
])('a refused field says "%s" and keeps its text', async (message, rule) => {
    renderScreen(<Form rule={rule} />);

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Answer')).toHaveDisplayValue('sam');
});

test('a long list is searched without regard to case or accents', async () => {
    const others = Array.from({ length: 20 }, (_, index) => ({ value: `S${index}`, label: `Estado ${index}` }));
    const onChange = jest.fn();
    renderScreen(
        <Select
            label="State"
            options={[...others, { value: 'NM', label: 'Nuevo México' }]}
            value={null}
            onChange={onChange}
        />,
    );

    await userEvent.press(screen.getByRole('button', { name: 'State, Choose' }));
    fireEvent.changeText(screen.getByLabelText('Search'), ' MEXICO ');
    await userEvent.press(screen.getByRole('radio'));

    expect(onChange.mock.calls).toEqual([['NM']]);
});

test('an option that opens with the search comes before one that only holds its words', async () => {
    const options = Object.entries(usStates).map(([value, label]) => ({ value, label }));
    renderScreen(<Select label="State" options={options} value={null} onChange={jest.fn()} />);

    await userEvent.press(screen.getByRole('button', { name: 'State, Choose' }));
    fireEvent.changeText(screen.getByLabelText('Search'), 'new y');

    expect(screen.getAllByRole('radio')[0]).toHaveTextContent('New York');
});

test.each(['isBusy', 'isDisabled'])('a button that %s ignores presses', async (state) => {
    const onPress = jest.fn();
    renderScreen(<Button label="Pay" onPress={onPress} {...{ [state]: true }} />);

    await userEvent.press(screen.getByRole('button', { name: 'Pay' }));

    expect(onPress).not.toHaveBeenCalled();
});
