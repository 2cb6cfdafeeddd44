import { useNavigation } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, AppState, Linking } from 'react-native';

import { Button, Sheet } from '@/components/ui';
import { reserveMicrophone } from '@/dictation/microphone';
import { i18n } from '@/i18n';
import { openCrisisSheet } from '@/stores/crisisStore';
import { useLockStore } from '@/stores/lockStore';
import { usePreferenceStore } from '@/stores/preferenceStore';

import { DictationField } from './DictationField';
import { renderScreen } from '../../../../test/app/renderScreen';
import { speech } from '../../../../test/app/speech';

jest.mock('@ports/speech', () => require('../../../../test/app/speech'));

function Form({ label = 'Note', initial = '', ...props }) {
    const [value, setValue] = useState(initial);
    const navigation = useNavigation();
    return (
        <>
            <DictationField label={label} value={value} onChangeText={setValue} maxLength={1000} {...props} />
            <Button label="Send" onPress={() => setValue('')} />
            <Button label="Leave" onPress={() => navigation.push('Subject')} />
        </>
    );
}

const input = (label = 'Note') => screen.getAllByLabelText(label, { includeHiddenElements: true })[0];
const press = (name, index = 0) => act(async () => fireEvent.press(screen.getAllByRole('button', { name })[index]));
const hear = (...transcripts) => act(() => speech.hear(...transcripts));
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));
const moveCursor = (at) =>
    fireEvent(input(), 'selectionChange', { nativeEvent: { selection: { start: at, end: at } } });

function setAppState(state) {
    AppState.currentState = state;
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
}

async function startDictating(ui = <Form />) {
    renderScreen(ui);
    await press('Dictate');
}

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    speech.reset();
    AppState.currentState = 'active';
    usePreferenceStore.setState({ hasAgreedToDictation: true });
});

test('first use says who may process the audio before anything listens, and only once', async () => {
    usePreferenceStore.setState({ hasAgreedToDictation: false });
    await startDictating();
    expect(screen.getByText(/may send the audio/)).toBeOnTheScreen();
    await press('Not now');
    expect(speech.runs).toEqual([]);

    await press('Dictate');
    await press('Start dictating');
    await press('Done');
    await press('Dictate');
    expect(speech.runs).toHaveLength(2);
});

test.each(['short', 'tall', 'composer'])('a %s field in a sheet: words, time, Done and Undo', async (variant) => {
    await startDictating(
        <Sheet isOpen title="Reply" onClose={jest.fn()}>
            <Form variant={variant} initial="Thanks." />
        </Sheet>,
    );
    hear('Friday', 'Friday works');
    wait(24_000);
    expect(input()).toHaveDisplayValue('Thanks. Friday works');
    expect(screen.getByRole('timer')).toHaveTextContent('0:24');

    await press('Done');
    hear('Friday works well period');
    act(() => speech.end());
    expect(input()).toHaveDisplayValue('Thanks. Friday works well.');
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Microphone on'], ['Microphone off']]);

    await press('Undo dictation');
    expect(input()).toHaveDisplayValue('Thanks.');
    await press('Bring the words back');
    expect(input()).toHaveDisplayValue('Thanks. Friday works well.');
});

test("words go in at the user's cursor, not where the input says it jumped to", async () => {
    renderScreen(<Form initial="I feel today" />);
    moveCursor(7);
    await press('Dictate');
    hear('much');
    moveCursor(17);
    hear('much calmer');
    wait(1000);
    moveCursor(24);
    hear('much calmer at last');
    expect(input()).toHaveDisplayValue('I feel much calmer today at last');
});

test('a second field takes the microphone, and a late result lands in neither', async () => {
    await startDictating(
        <>
            <Form />
            <Form label="Goals" />
        </>,
    );
    hear('first');
    await press('Dictate');
    act(() => speech.runs[0].emit({ type: 'heard', transcript: 'first and late' }));
    hear('second');
    expect(input()).toHaveDisplayValue('First');
    expect(input('Goals')).toHaveDisplayValue('Second');
});

test.each([
    ['leaving the screen', () => press('Leave')],
    ['going to the background', () => act(async () => setAppState('background'))],
    ['joining a call', () => act(async () => reserveMicrophone()())],
    ['asking for crisis help', () => act(async () => openCrisisSheet())],
    ['the app lock', () => act(async () => [true, false].forEach((isLocked) => useLockStore.setState({ isLocked })))],
    ['a form that is being saved', () => screen.rerender(<Form editable={false} />)],
])('%s closes the microphone and keeps the text', async (_, happen) => {
    await startDictating();
    hear('so far');
    await happen();
    expect(speech.openRuns).toEqual([]);
    expect(input()).toHaveDisplayValue('So far');
});

test('a field that goes away closes the microphone', async () => {
    await startDictating();
    screen.unmount();
    expect(speech.runs).toMatchObject([{ status: 'closed' }]);
});

test("Android's permission prompt does not count as leaving", async () => {
    renderScreen(<Form />);
    await act(async () => {
        fireEvent.press(screen.getByRole('button', { name: 'Dictate' }));
        setAppState('background');
    });
    act(() => setAppState('active'));
    hear('allowed');
    expect(input()).toHaveDisplayValue('Allowed');
});

test('words that were sent do not come back into the emptied field', async () => {
    await startDictating();
    hear('see you');
    await press('Send');
    act(() => speech.runs[0].emit({ type: 'heard', transcript: 'see you soon' }));
    expect(input()).toHaveDisplayValue('');
    expect(speech.openRuns).toEqual([]);
    expect(screen.queryByRole('button', { name: 'Undo dictation' })).toBeNull();
});

test('nothing listens during a call', async () => {
    const endCall = reserveMicrophone();
    await startDictating();
    endCall();
    expect(speech.runs).toEqual([]);
    expect(screen.getByText(/microphone is busy/)).toBeOnTheScreen();
});

test.each([
    ['denied', /permission/],
    ['restricted', /restricted/],
    ['unavailable', /no speech service/],
    ['network', /Check your connection/],
    ['language', /Add the language/],
    ['deaf', /stopped responding/],
])('%s has its own message, and typing still works', async (refusal, message) => {
    speech.refusal = refusal;
    await startDictating();
    expect(screen.getByText(message)).toBeOnTheScreen();
    fireEvent.changeText(input(), 'Typed');
    expect(input()).toHaveDisplayValue('Typed');
    expect(screen.queryByText(message)).toBeNull();
});

test('a refusal offers Settings', async () => {
    speech.refusal = 'denied';
    await startDictating();
    await press('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('it says why it stopped, after a silence and at the limit', async () => {
    await startDictating(<Form initial={'x'.repeat(995)} />);
    hear();
    wait(30_000);
    expect(screen.getByText(/30 seconds of quiet/)).toBeOnTheScreen();
    await press('Dictate');
    hear('one more');
    expect(screen.getByText(/holds 1,000 characters/)).toBeOnTheScreen();
    expect(input()).toHaveDisplayValue(/x one$/);
});

test("it listens in the app's language", async () => {
    await i18n.changeLanguage('es');
    renderScreen(<Form />);
    await press('Dictar');
    hear('hola coma gracias');
    await act(() => i18n.changeLanguage('en'));
    expect(speech.runs[0].locale).toBe('es-US');
    expect(input()).toHaveDisplayValue('Hola, gracias');
});
