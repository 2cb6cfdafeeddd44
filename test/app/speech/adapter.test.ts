// The state machine, the real adapter and the library's own JavaScript, on a fake native module.
import { Platform } from 'react-native';

import { NativeVoice } from './nativeVoice';

const mockMicrophone = { granted: true };
jest.mock('expo-camera', () => ({ Camera: { requestMicrophonePermissionsAsync: async () => mockMicrophone } }));

let native, driver, language;

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const reopen = () => wait(250);
const text = () => driver.state.getState().draft.text;
const partial = (...value) => native.emit('PartialResults', { value });
const results = (...value) => native.emit('Results', { value });

async function start(ms = 250) {
    driver.send({ type: 'started', rules: { language, maxLength: 20_000 } });
    await wait(ms);
}

async function listenFor(seconds) {
    for (let second = 0; second < seconds; second += 1) {
        native.emit('VolumeChanged', { value: 1 });
        await wait(1000);
    }
}

async function expectStopped(expectedText, notice = null) {
    await reopen();
    expect(driver.state.getState()).toMatchObject({ activity: null, notice, draft: { text: expectedText } });
    expect(native.isMicrophoneOpen).toBe(false);
}

beforeEach(() => {
    jest.resetModules();
    jest.useFakeTimers();
    mockMicrophone.granted = true;
    native = new NativeVoice(require('react-native'));
    language = require('@/dictation/languages/english').english;
    driver = require('@/dictation/driver').createDriver(require('@ports/speech').speech, '');
});

afterEach(() => jest.clearAllTimers());

test('a refused microphone starts nothing', async () => {
    mockMicrophone.granted = false;
    await start();
    await expectStopped('', 'denied');
    expect(native.starts).toEqual([]);
});

test('a build without the native module has no recogniser', async () => {
    Object.assign(require('react-native').NativeModules, { Voice: undefined, RCTVoice: undefined });
    await start();
    await expectStopped('', 'unavailable');
});

test.each(['interrupted', 'done'])('%s before the microphone opens leaves it closed', async (type) => {
    await start(10);
    expect(native.starts).toHaveLength(1);
    driver.send({ type });
    await expectStopped('');
});

test('starting again at once waits for the last run, whose late words are dropped', async () => {
    await start();
    driver.interrupt();
    await start(1);
    native.update('too late');
    await reopen();
    expect(native.isMicrophoneOpen).toBe(true);
    driver.interrupt();
    await expectStopped('');
});

test('Done between two runs starts no other', async () => {
    await start();
    native.fail(Platform.OS === 'ios' ? 1110 : 7);
    driver.send({ type: 'done' });
    await expectStopped('');
    expect(native.starts).toHaveLength(1);
});

test('the level stays between 0 and 1', async () => {
    await start();
    const levels = [-2, 5, 12].map((value) => {
        native.emit('VolumeChanged', { value });
        return driver.level.getState();
    });
    expect(levels).toEqual([0, 0.5, 1]);
});

test('Start and then nothing is retried, then reported', async () => {
    await start();
    await wait(40_000);
    await expectStopped('', 'deaf');
    expect(native.starts).toHaveLength(3);
});

if (Platform.OS === 'android') {
    test('the usual run, and the next after the pause', async () => {
        await start();
        expect(native.starts).toMatchObject([{ locale: 'en-US', options: { REQUEST_PERMISSIONS_AUTO: false } }]);
        native.emit('Start', { error: false });
        ['', 'I', 'I slapped', ''].forEach((guess) => partial(guess));
        native.emit('End', { error: false });
        expect(text()).toBe('I slapped');
        results('I slept well', 'eye slept well');
        await reopen();
        partial('last');
        driver.send({ type: 'done' });
        await wait(500);
        expect(native.stops).toBe(1);
        results('last night');
        await expectStopped('I slept well last night');
    });

    test('a partial after End, then empty Results', async () => {
        await start();
        partial('a quiet');
        driver.send({ type: 'done' });
        native.emit('End', { error: false });
        partial('a quiet day');
        results();
        await expectStopped('A quiet day');
    });

    test('error 7 with no End is silence, until there has been too much of it', async () => {
        await start();
        for (let run = 0; run < 6; run += 1) {
            expect(native.isMicrophoneOpen).toBe(true);
            await listenFor(5);
            native.fail(7);
            await reopen();
        }
        await expectStopped('', 'silence');
    });

    test('stop, then error 5', async () => {
        await start();
        partial('thank you');
        driver.send({ type: 'done' });
        await wait(50);
        native.fail(5);
        await expectStopped('Thank you');
    });

    test('error 8 is retried, then reported', async () => {
        await start();
        for (let run = 0; run < 3; run += 1) {
            expect(native.isMicrophoneOpen).toBe(true);
            native.fail(8);
            await reopen();
        }
        await expectStopped('', 'busy');
    });

    test('a refusal: start resolves, then error 9', async () => {
        native.refusal = 'denied';
        await start();
        await expectStopped('', 'denied');
    });

    test.each([
        [1, 'network'],
        [2, 'network'],
        [12, 'language'],
        [13, 'language'],
    ])('error %i keeps the words and reports %s', async (code, notice) => {
        await start();
        partial('so far');
        native.fail(code);
        await expectStopped('So far', notice);
    });

    test('a phone with no speech service', async () => {
        native.hasService = false;
        await start();
        await expectStopped('', 'unavailable');
    });
}

if (Platform.OS === 'ios') {
    test('the usual run', async () => {
        await start();
        ['I', 'I slapped', 'I slapped', 'I slept well'].forEach((guess) => native.update(guess));
        await listenFor(3);
        native.update('I slept well last');
        driver.send({ type: 'done' });
        await wait(500);
        expect(native.stops).toBe(1);
        native.update('I slept well last night', true);
        native.emit('End');
        await expectStopped('I slept well last night');
        expect(native.starts).toEqual([{ locale: 'en-US' }]);
    });

    test.each([
        ['holds the last sentence', 'I was tired'],
        ['holds the whole run', 'I went home I was tired'],
        ['is empty', ''],
    ])('text begins again mid-run, and the final result %s', async (_, final) => {
        await start();
        ['I', 'I went', 'I went home'].forEach((guess) => native.update(guess));
        await listenFor(2);
        ['I went home', 'I', 'I was', 'I was tired'].forEach((guess) => native.update(guess));
        native.update(final, true);
        expect(text()).toBe('I went home I was tired');
    });

    test('words that shrink into a figure have not begun again', async () => {
        await start();
        ['One hundred and five', '105'].forEach((guess) => native.update(guess));
        expect(text()).toBe('105');
    });

    test('End at each 60 seconds: ten minutes are one dictation', async () => {
        await start();
        const said = [];
        for (let minute = 0; minute < 10; minute += 1) {
            for (let word = 0; word < 30; word += 1) {
                said.push(`Word${said.length}`);
                native.update(said.slice(minute * 30).join(' '));
                await listenFor(2);
            }
            native.emit('End');
            await reopen();
        }
        expect(driver.state.getState().activity.seconds).toBeGreaterThanOrEqual(600);
        driver.interrupt();
        await expectStopped(said.join(' '));
    });

    test('stop with isFinal never true, and the last words six seconds late', async () => {
        await start();
        native.update('See you');
        driver.send({ type: 'done' });
        await listenFor(6);
        native.update('See you Friday');
        native.emit('End');
        await expectStopped('See you Friday');
    });

    test('stop that is never answered', async () => {
        await start();
        native.update('See you');
        driver.send({ type: 'done' });
        await listenFor(8);
        await expectStopped('See you');
    });

    test.each([
        ['interrupted', 216],
        ['done', 203],
    ])('%s, then error %i, is no failure', async (type, number) => {
        await start();
        driver.send({ type });
        native.fail(number);
        await expectStopped('');
    });

    test.each(['denied', 'restricted'])('speech recognition is %s', async (refusal) => {
        native.refusal = refusal;
        await start();
        await expectStopped('', refusal);
    });

    test('a second start that hangs is destroyed and tried again', async () => {
        native.isMicrophoneOpen = true;
        await start();
        native.update('Heard after all');
        expect(native.starts).toHaveLength(2);
        driver.interrupt();
        await expectStopped('Heard after all');
    });

    test('"not available now" closes the run that iOS leaves going', async () => {
        await start();
        native.update('So far');
        native.emit('Error', { error: { message: 'Speech recognition is not available now' } });
        await expectStopped('So far', 'network');
    });
}
