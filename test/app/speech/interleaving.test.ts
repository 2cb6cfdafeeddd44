// Spoken words are "w" and a serial number, and typing is "#", so the text itself shows where each part came from.
import fc from 'fast-check';

import { createDriver } from '@/dictation/driver';
import { english } from '@/dictation/languages/english';
import { reserveMicrophone } from '@/dictation/microphone';

import { ScriptedRecogniser } from '.';

const field = fc.constantFrom(0, 0, 0, 1);
const step = (weight, kind, values = {}) => ({ weight, arbitrary: fc.record({ kind: fc.constant(kind), ...values }) });
const steps = fc.array(
    fc.oneof(
        step(4, 'start', { field }),
        step(10, 'say', { count: fc.integer({ min: 1, max: 3 }) }),
        step(3, 'revise', { index: fc.nat() }),
        step(1, 'repeat'),
        step(1, 'blank'),
        step(2, 'late'),
        step(3, 'end', { failure: fc.constantFrom(undefined, undefined, 'busy', 'deaf', 'network') }),
        step(4, 'type', { field }),
        step(4, 'move', { field, index: fc.nat() }),
        step(2, 'wait', { seconds: fc.integer({ min: 1, max: 20 }) }),
        step(1, 'done', { field }),
        step(1, 'call'),
    ),
    { minLength: 20, maxLength: 80, size: 'max' },
);

function createScene() {
    const speech = new ScriptedRecogniser();
    const fields = [0, 1].map(() => ({ driver: createDriver(speech, ''), parts: [] }));
    const stateOf = ({ driver }) => driver.state.getState();
    const partsOf = (text) => text.toLowerCase().match(/w\d+|#/g) ?? [];
    const transcripts = new Map();
    let serial = 0;

    const expectAtCursor = (target, parts) => {
        const { text, selection } = stateOf(target).draft;
        target.parts.splice(partsOf(text.slice(0, selection.end)).length, 0, ...parts);
    };
    const hear = (change) => {
        const [run] = speech.openRuns;
        if (!run) return;
        transcripts.set(run, change(transcripts.get(run) ?? []));
        speech.hear(transcripts.get(run).join(' '));
    };

    const actions = {
        start: ({ field }) =>
            fields[field].driver.send({ type: 'started', rules: { language: english, maxLength: 9999 } }),
        say: ({ count }) =>
            hear((words) => {
                const added = Array.from({ length: count }, () => `w${(serial += 1)}`);
                expectAtCursor(
                    fields.find((each) => stateOf(each).activity),
                    added,
                );
                return [...words, ...added];
            }),
        revise: ({ index }) =>
            hear((words) => words.map((word, at) => (at === index % words.length ? `${word}x` : word))),
        repeat: () => hear((words) => words),
        blank: () => speech.hear(''),
        late: () =>
            speech.runs.findLast(({ status }) => status === 'closed')?.emit({ type: 'heard', transcript: 'w0' }),
        end: ({ failure }) => speech.end(failure),
        type({ field }) {
            const { text, selection } = stateOf(fields[field]).draft;
            expectAtCursor(fields[field], ['#']);
            fields[field].driver.send({
                type: 'typed',
                text: `${text.slice(0, selection.end)}#${text.slice(selection.end)}`,
            });
        },
        move({ field, index }) {
            const gaps = [...stateOf(fields[field]).draft.text.matchAll(/(?<!\w)|(?!\w)/g)];
            const position = gaps[index % gaps.length].index;
            fields[field].driver.send({ type: 'selected', selection: { start: position, end: position } });
        },
        wait: ({ seconds }) => jest.advanceTimersByTime(seconds * 1000),
        done: ({ field }) => fields[field].driver.send({ type: 'done' }),
        call: () => reserveMicrophone()(),
    };

    async function play(action) {
        actions[action.kind](action);
        await Promise.resolve();
        expect(speech.openRuns.length).toBeLessThanOrEqual(1);
    }

    return { speech, play, written: () => fields.map((each) => partsOf(stateOf(each).draft.text)), fields };
}

test('no word is lost, repeated or misplaced, and the microphone ends up closed', async () => {
    jest.useFakeTimers();
    let words = 0;
    await fc.assert(
        fc.asyncProperty(steps, async (script) => {
            const { speech, play, written, fields } = createScene();
            for (const action of [{ kind: 'start', field: 0 }, ...script, { kind: 'wait', seconds: 30 }])
                await play(action);

            expect(written()).toEqual(fields.map(({ parts }) => parts));
            expect(speech.openRuns).toEqual([]);
            expect(jest.getTimerCount()).toBe(0);
            words += written()
                .flat()
                .filter((part) => part !== '#').length;
        }),
        { seed: 5, numRuns: 500 },
    );
    expect(words).toBeGreaterThan(5000);
});
