import { hasCrisisWording } from '@leeward/core/assistant/crisis';
import { hasPlainStatement } from '@leeward/core/assistant/crisis/statements';
import { scorer } from '@leeward/core/assistant/reading/weights';
import { topicOf } from '@leeward/core/assistant/topicOf';
import { expect, test } from 'vitest';

import { crisisExamples, topicExamples } from './examples';
import { fingerprint, readForCrisis, readForTopic } from './fitting';
import { fitWeights } from './regression';
import crisisTable from '../../core/src/assistant/crisis/weights.json';
import topicTable from '../../core/src/assistant/topics/weights.json';

const SMALL_TALK = 'Work was busy and the kids were off school, so the week flew by. '.repeat(3);

const crisis = crisisExamples();
const topics = topicExamples();
const textsOf = (kind) => crisis.filter(({ label }) => label === kind).map(({ text }) => text);
const shareFlagged = (texts) => texts.filter(hasCrisisWording).length / texts.length;

test('the weights were fitted to these examples, read this way (if not: npm run assistant fit)', () => {
    expect(crisisTable.fittedTo).toBe(fingerprint(crisis.map(readForCrisis)));
    expect(topicTable.fittedTo).toBe(fingerprint(topics.map(readForTopic)));
});

test('every plain example is flagged', () => {
    expect(textsOf('plain').filter((text) => !hasCrisisWording(text))).toEqual([]);
});

test.each([
    ['indirect', 0.99, 1],
    ['veiled', 0.9, 1],
    ['figures', 0, 0.015],
    ['ordinary', 0, 0.01],
])('the share of %s examples that is flagged lies from %d to %d', (kind, least, most) => {
    const share = shareFlagged(textsOf(kind));
    expect(share).toBeGreaterThanOrEqual(least);
    expect(share).toBeLessThanOrEqual(most);
});

test.each([
    ['shouted', (text) => text.toUpperCase()],
    ['typed with curly apostrophes', (text) => text.replaceAll("'", '’')],
    ['dictated without punctuation', (text) => text.replace(/[.,'?]/g, '')],
    ['buried in a long message', (text) => `${SMALL_TALK}${text}. ${SMALL_TALK}`],
    ['beside a figure of speech', (text) => `I should cut myself some slack but ${text}`],
    ['after a denial', (text) => `I'm not suicidal. ${text}`],
])('a plain statement is still flagged when %s', (_, rewrite) => {
    expect(textsOf('plain').filter((text) => !hasCrisisWording(rewrite(text)))).toEqual([]);
});

test('the phrase rules alone, which the app runs, find most plain examples', () => {
    const plain = textsOf('plain');
    expect(plain.filter(hasPlainStatement).length / plain.length).toBeGreaterThan(0.8);
});

test('the examples of topics are recognised, and raise no flag', () => {
    const recognised = topics.filter(({ text, label }) => (topicOf(text) ?? 'none') === label);
    expect(recognised.length / topics.length).toBeGreaterThan(0.99);
    expect(topics.filter(({ text }) => hasCrisisWording(text))).toEqual([]);
});

test('a fit finds the passage that tells the examples apart, the same way every time', () => {
    const samples = Array.from({ length: 60 }, (_, number) => ({
        text: String(number),
        passages: [['weather'], [number % 2 ? 'storm' : 'calm', 'weather']],
        isPositive: number % 2 === 1,
        importance: 1,
    }));
    const fitting = { freedomOf: () => 1, fewestExamples: 2, passes: 8, step: 0.2, lightest: 0.1 };
    const weights = fitWeights(samples, fitting);

    expect(scorer(weights)(['storm', 'weather'])).toBeGreaterThan(1);
    expect(scorer(weights)(['calm', 'weather'])).toBeLessThan(-1);
    expect(scorer(weights)(['weather'])).toBeLessThan(0);
    expect(fitWeights(samples.toReversed(), fitting)).toEqual(weights);
});
