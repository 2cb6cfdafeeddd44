import { english } from './languages/english';
import { spanish } from './languages/spanish';
import { initialState, LAST_WORDS_SECONDS, SILENCE_SECONDS, transition } from './machine';

const heard = (transcript) => ({ type: 'heard', transcript });
const typed = (text) => ({ type: 'typed', text });
const cursor = (start, end = start) => ({ type: 'selected', selection: { start, end } });
const ticks = (count) => Array.from({ length: count }, () => ({ type: 'tick' }));
const [ended, done, reverted] = [{ type: 'ended' }, { type: 'done' }, { type: 'reverted' }];

/** Starts listening in a text whose selection is in square brackets, and plays the events. */
function dictate(marked, events, rules = {}) {
    const opening = [
        ...(marked.includes('[') ? [cursor(marked.indexOf('['), marked.indexOf(']') - 1)] : []),
        { type: 'started', rules: { language: english, maxLength: 1000, ...rules } },
        { type: 'answered' },
        { type: 'opened' },
    ];
    return [...opening, ...events].reduce(transition, initialState(marked.replace(/[[\]]/g, '')));
}

describe('spaces, capitals and marks', () => {
    test.each([
        ['', 'hello there', 'Hello there'],
        ['I slept.', 'then I ate', 'I slept. Then I ate'],
        ['I feel ', 'Better today', 'I feel better today'],
        ['I am', 'Tired', 'I am tired'],
        ['Later', "I'm going out", "Later I'm going out"],
        ['I talked to', 'Maya about it', 'I talked to Maya about it'],
        ['I talked to', 'Kelly about it', 'I talked to Kelly about it'],
        ['I talked to', 'Ahmed about it', 'I talked to Ahmed about it'],
        ['I talked to', 'Will about it', 'I talked to Will about it'],
        ['It is my', 'PTSD again', 'It is my PTSD again'],
        ['', 'iPhone alarms', 'iPhone alarms'],
        ['Up at 4 a.m.', 'and tired', 'Up at 4 a.m. and tired'],
        ['I feel [sad] today', 'Calm', 'I feel calm today'],
        ['I feel []today', 'calm', 'I feel calm today'],
        ['I feel[].', 'calm.', 'I feel calm.'],
        ['She said "[]"', 'rest', 'She said "rest"'],
        ['A day ([])', 'mostly', 'A day (mostly)'],
        ['Good 🙂', 'really', 'Good 🙂 really'],
        ['List:\n', 'sleep', 'List:\nSleep'],
        ['', 'hi comma are you free question mark new paragraph thanks', 'Hi, are you free?\n\nThanks'],
        ['', 'I slept. Period. Then I ate, comma, slowly', 'I slept. Then I ate, slowly'],
        ['', 'Are you free. Question mark.', 'Are you free?'],
        ['', 'I woke at 4 a.m. period then I ate', 'I woke at 4 a.m. Then I ate'],
        ['I slept.', 'period', 'I slept.'],
        ['I cleaned the garage', 'Period', 'I cleaned the garage.'],
        ['I got my', 'Period', 'I got my period'],
        ['', 'One\nTwo\n\nthree', 'One\nTwo\n\nThree'],
    ])('%j and "%s"', (text, spoken, expected) => {
        expect(dictate(text, [heard(spoken)]).draft.text).toBe(expected);
    });

    test('in Spanish', () => {
        const spoken =
            'hola coma abrir interrogación cómo está cerrar interrogación él vino punto y aparte última cosa';
        expect(dictate('', [heard(spoken)], { language: spanish }).draft.text).toBe(
            'Hola, ¿cómo está? Él vino.\n\nÚltima cosa',
        );
    });
});

describe('while words are still being revised', () => {
    test.each([
        ['partials replace each other', [heard('are you question'), heard('are you question mark')], 'Are you?'],
        ['the next run adds to the last', [heard('no'), ended, heard('no')], 'No no'],
        [
            'typing stays where it was typed',
            [heard('I feel anx'), typed('I feel anx!'), heard('I feel anxious today')],
            'I feel anxious! Today',
        ],
        [
            'a correction by hand stands',
            [heard('I met Mia'), typed('I met Maya'), cursor(10), heard('I met Mya today')],
            'I met Maya today',
        ],
        [
            'an ending typed onto a word stays on it',
            [heard('we walk'), typed('We walked'), heard('we walk, and talked')],
            'We walked and talked',
        ],
        ['deleted words stay deleted', [heard('any one'), typed(''), heard('anyone came')], 'Came'],
        [
            'words folded into a figure are not repeated',
            [heard('it cost twenty five'), typed('Paid 25'), heard('it cost 25 each time')],
            'Paid 25 each time',
        ],
        ['new words follow the cursor', [heard('a walk'), cursor(1), heard('a walk long')], 'A long walk'],
    ])('%s', (_, events, expected) => {
        expect(dictate('', events).draft.text).toBe(expected);
    });

    test('a selection survives when nothing is said', () => {
        expect(dictate('Keep [this]', [heard(' '), done, ended]).draft.text).toBe('Keep this');
    });
});

describe('stopping', () => {
    test('words just after Done are kept, and later ones are not', () => {
        const events = [heard('see'), done, heard('see you'), ...ticks(LAST_WORDS_SECONDS), heard('see you never')];
        expect(dictate('', events)).toMatchObject({ activity: null, notice: null, draft: { text: 'See you' } });
    });

    test('silence is counted from the last new word', () => {
        const almost = [...ticks(20), heard('hello'), ...ticks(SILENCE_SECONDS - 1), heard('hello')];
        expect(dictate('', almost).activity.phase).toBe('listening');
        expect(dictate('', [...almost, ...ticks(1)])).toMatchObject({ activity: null, notice: 'silence' });
    });

    test('runs that keep ending at once are not restarted for ever', () => {
        expect(dictate('', [ended, ended, ended])).toMatchObject({ activity: null, notice: 'deaf' });
    });

    test('the limit keeps whole words, and the text after the cursor', () => {
        const state = dictate('One[] end', [heard('two'), heard('two three four')], { maxLength: 20 });
        expect(state).toMatchObject({ activity: null, notice: 'limit', draft: { text: 'One two three end' } });
    });

    test('a full field does not start', () => {
        expect(dictate('Full', [], { maxLength: 4 })).toMatchObject({ activity: null, notice: 'limit' });
    });
});

describe('Undo', () => {
    const twoRuns = [heard('much'), ended, heard('calmer'), done, ended];

    test('takes back every run, and brings back what was replaced', () => {
        expect(dictate('I am [sad].', [...twoRuns, reverted]).draft.text).toBe('I am sad.');
    });

    test('can itself be taken back', () => {
        expect(dictate('I am [sad].', [...twoRuns, reverted, reverted]).draft.text).toBe('I am much calmer.');
    });

    test('never removes typed text', () => {
        expect(dictate('', [heard('one'), typed('One 2'), heard('one three'), reverted]).draft.text).toBe('One 2');
        expect(dictate('', [...twoRuns, typed('Much calmer!'), reverted]).draft.text).toBe('Much calmer!');
    });
});
