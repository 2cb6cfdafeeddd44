let recognition;

function listen() {
    globalThis.webkitSpeechRecognition = function Recognition() {
        recognition = { start: jest.fn(), stop: jest.fn(), abort: jest.fn() };
        return recognition;
    };
    const events = [];
    const run = loadTwin().listen('es-US', (event) => event.type !== 'level' && events.push(event));
    return { run, events };
}

const loadTwin = () => require('@leeward/mobile/adapters/speech/index.web').speech;
const hear = (...phrases) => recognition.onresult({ results: phrases.map((transcript) => [{ transcript }]) });

beforeEach(() => {
    jest.resetModules();
    globalThis.webkitSpeechRecognition = undefined;
});

test('a browser without speech recognition says so', async () => {
    expect(await loadTwin().requestAccess()).toBe('unavailable');
});

test.each([
    ['one phrase each', ['no', ' no', ' no más'], 'no no no más'],
    ['cumulative, as in Chrome on Android', ['no', 'no más', 'no más hoy'], 'no más hoy'],
])('results that are %s', (_, phrases, expected) => {
    const { events } = listen();
    hear(...phrases);
    expect(events[0].transcript.replace(/ +/g, ' ')).toBe(expected);
});

test.each([
    ['not-allowed', 'denied'],
    ['network', 'network'],
    ['no-speech', undefined],
])('%s ends the run once, and closes the microphone', (error, failure) => {
    const { events } = listen();
    recognition.onerror({ error });
    recognition.onend?.();
    expect(events).toEqual([{ type: 'ended', failure }]);
    expect(recognition.abort).toHaveBeenCalled();
});

test('nothing follows an abort', () => {
    const { run, events } = listen();
    run.abort();
    hear('too late');
    recognition.onerror({ error: 'aborted' });
    expect(events).toEqual([]);
});
