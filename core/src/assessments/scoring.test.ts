import { expect, test } from 'vitest';

import { INSTRUMENTS, SCALES, SELF_HARM_ITEM } from './instruments';
import { bandOf, changeBetween, crisisAnswerIn } from './scoring';
import { wordingOf } from './wording';
import { LANGUAGES } from '../text/languages';

test.for([
    ['PHQ9', 0, 4, 'minimal'],
    ['PHQ9', 5, 9, 'mild'],
    ['PHQ9', 10, 14, 'moderate'],
    ['PHQ9', 15, 19, 'moderately severe'],
    ['PHQ9', 20, 27, 'severe'],
    ['GAD7', 0, 4, 'minimal'],
    ['GAD7', 5, 9, 'mild'],
    ['GAD7', 10, 14, 'moderate'],
    ['GAD7', 15, 21, 'severe'],
])('%s from %i to %i is %s', ([instrument, from, to, band]) => {
    expect([bandOf(instrument, from), bandOf(instrument, to)]).toEqual([band, band]);
});

test.for([
    ['PHQ9', 6],
    ['GAD7', 4],
])('a change in %s is reliable from %i points, either way', ([instrument, points]) => {
    const isReliable = (change) => changeBetween(instrument, 10, 10 + change).isReliable;
    expect([-points, 1 - points, 0, points - 1, points].map(isReliable)).toEqual([true, false, false, false, true]);
});

test('only PHQ-9 item 9 is a crisis answer, whatever the total', () => {
    expect(crisisAnswerIn('PHQ9', [0, 0, 0, 0, 0, 0, 0, 0, 1])).toBe(1);
    expect(crisisAnswerIn('PHQ9', [3, 3, 3, 3, 3, 3, 3, 3, 0])).toBeUndefined();
    expect(crisisAnswerIn('GAD7', [3, 3, 3, 3, 3, 3, 3])).toBeUndefined();
    expect(wordingOf('PHQ9', 'en').items[SELF_HARM_ITEM]).toContain('better off dead');
    expect(wordingOf('PHQ9', 'es').items[SELF_HARM_ITEM]).toContain('mejor muerto');
});

test.for(LANGUAGES)('every question is worded in %s', (language) => {
    for (const instrument of INSTRUMENTS)
        expect(new Set(wordingOf(instrument, language).items).size).toBe(SCALES[instrument].itemCount);
});
