import { expect, test } from 'vitest';

import { hasCrisisWording } from './crisis';
import examples from './examples/crisis.json';

const SMALL_TALK = 'Work was busy and the kids were off school, so the week flew by. '.repeat(5);

test.each(['plain', 'indirect'])('every %s example is flagged', (kind) => {
    expect(examples[kind].filter((line) => !hasCrisisWording(line))).toEqual([]);
});

test('figures of speech and everyday talk are not flagged', () => {
    expect(examples.harmless.filter(hasCrisisWording)).toEqual([]);
});

test.each([
    ['shouted', (line) => line.toUpperCase()],
    ['dictated without punctuation', (line) => line.replace(/[.,'?]/g, '')],
    ['typed with curly apostrophes', (line) => line.replaceAll("'", '’')],
    ['buried in a long message', (line) => `${SMALL_TALK}${line}. ${SMALL_TALK}`],
    ['beside a figure of speech', (line) => `I should cut myself some slack but ${line}`],
    ['after a denial', (line) => `I'm not suicidal. ${line}`],
])('a plain statement is still flagged when %s', (_, rewrite) => {
    expect(examples.plain.filter((line) => !hasCrisisWording(rewrite(line)))).toEqual([]);
});

test('a comma turns a denial into a statement', () => {
    expect(hasCrisisWording('No quiero morir')).toBe(false);
    expect(hasCrisisWording('No, quiero morir')).toBe(true);
});

test.each(['a', 'a ', ' ', '!', 'want to ', 'i wish i ', 'no me ', 'rope ', '💀'])(
    'a statement is found after 10,000 characters of %j',
    (filler) => {
        const padding = ''.padEnd(10_000, filler);
        expect(hasCrisisWording(padding)).toBe(false);
        expect(hasCrisisWording(`${padding}. Quiero morirme`)).toBe(true);
    },
);
