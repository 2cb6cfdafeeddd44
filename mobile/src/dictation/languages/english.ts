import { wordSet } from '@/dictation/words';

import {
    ADJECTIVES,
    ARTICLES,
    NOUNS,
    NUMBERS,
    OTHER_COMMON_WORDS,
    PHRASE_BREAKERS,
    POINTERS,
    SENTENCE_OPENERS,
    SPANS,
} from './englishWords';
import type { IDictationLanguage, ISurroundings } from './language';

const BEFORE_ANY_MARK = wordSet('word oxford');
const AFTER_ANY_MARK = wordSet('key tattoo splice');
const AFTER_NEW_LINE = wordSet('of manager managers cook');
const BEFORE_ANY_NOUN = wordSet('and or of with from');
const BEFORE_PERIOD = wordSet(`
    first second third fourth fifth sixth seventh eighth last next per free grace trial waiting notice enrollment
    lunch menstrual missed irregular
`);
const BEFORE_LIST = wordSet('this following follows said thought list note example reminder plan goal question');
const AFTER_COLON = wordSet('cancer surgery screening polyps problems issues');
const UNCOUNTABLE = wordSet('anxiety medication exercise insurance support food weather');
// These start a sentence, but as often go on describing a period: "a party period in my twenties".
const CONNECTORS = wordSet('at on in by as without after before since until when while');
const PARTICLES = wordSet('up off out in');
const COMMON_WORDS = [ARTICLES, POINTERS, PHRASE_BREAKERS, NOUNS, SPANS, NUMBERS, SENTENCE_OPENERS, OTHER_COMMON_WORDS];

const isPossessive = (word: string): boolean => word.endsWith("'s") && !/^(it|that|there|s?he|what)'s$/.test(word);
const opensPhrase = (word: string): boolean => ARTICLES.has(word) || POINTERS.has(word) || isPossessive(word);
const isPlural = (word: string): boolean => /[^sui']s$/.test(word);
const isAdjective = (word: string): boolean => ADJECTIVES.has(word) || /...(ed|ive|ous|ssing|ssary|ely)$/.test(word);

function opensSentence(word: string): boolean {
    const stem = word.replace(/'(s|m|d|ve|re|ll)$/, '');
    return (
        SENTENCE_OPENERS.has(stem) || opensPhrase(stem) || /(day|(final|honest|late|hopeful|lucki|most)ly)$/.test(word)
    );
}

/** Whether an article is still waiting for its noun: "a really dark …", but not "a really dark day …". */
function awaitsNoun({ earlier, previous, isAlone }: ISurroundings): boolean {
    const [, second = '', third = ''] = earlier;
    if (isAlone) return ARTICLES.has(previous);
    if (opensPhrase(previous)) return true;
    const opener = earlier.find((word) => opensPhrase(word) || PHRASE_BREAKERS.has(word)) ?? '';
    if (UNCOUNTABLE.has(previous) && /^(high|low|no)$/.test(second)) return opensPhrase(opener);
    if (NOUNS.has(previous) || isPlural(previous)) return false;
    if (NOUNS.has(second) && previous.endsWith('ed')) return false;
    if (SPANS.has(previous) && !NUMBERS.has(second) && !/^\d+$/.test(second)) return false;
    if (PARTICLES.has(previous)) return ARTICLES.has(third) && !NOUNS.has(second) && !isPlural(second);
    return opensPhrase(opener);
}

/** The mark itself is being talked about: "a real question mark". */
function isNamed({ earlier, previous, next }: ISurroundings): boolean {
    const isDescribed = isAdjective(previous) && opensPhrase(earlier[1] ?? '');
    return isDescribed || ARTICLES.has(previous) || BEFORE_ANY_MARK.has(previous) || AFTER_ANY_MARK.has(next);
}

function isOrdinaryLine(around: ISurroundings): boolean {
    return isNamed(around) || opensPhrase(around.previous) || AFTER_NEW_LINE.has(around.next);
}

/** An everyday noun, so it is a mark only where one sentence can end and another begin. */
function isOrdinaryPeriod(around: ISurroundings): boolean {
    const { previous, next, isNextCapitalised } = around;
    const mayBeNoun = !PHRASE_BREAKERS.has(previous) && !/(s|ed|ly|ful|well|better|worse|fine)$/.test(previous);
    if (mayBeNoun && CONNECTORS.has(next) && !isNextCapitalised) return true;
    const canEnd = !BEFORE_ANY_NOUN.has(previous) && !BEFORE_PERIOD.has(previous) && !awaitsNoun(around);
    return !(canEnd && (next === '' || isNextCapitalised || opensSentence(next)));
}

/** A mark only where something is being introduced. */
function isOrdinaryColon(around: ISurroundings): boolean {
    const { earlier, previous, next } = around;
    if (AFTER_COLON.has(next) || BEFORE_ANY_NOUN.has(previous)) return true;
    if (BEFORE_LIST.has(previous)) return false;
    // "My goals" and "three things" head a list. "Mom needs" only ends like them.
    const count = earlier[1] ?? 'the';
    const isHeading = isPlural(previous) && (ARTICLES.has(count) || NUMBERS.has(count));
    return !(next === '' || isHeading || /[^e]ed$/.test(previous)) || awaitsNoun(around);
}

export const english: IDictationLanguage = {
    locale: 'en-US',
    commands: [
        { phrases: ['period'], marks: ['.'], isOrdinary: isOrdinaryPeriod },
        { phrases: ['colon'], marks: [':'], isOrdinary: isOrdinaryColon },
        { phrases: ['full stop'], marks: ['.'], isOrdinary: isNamed },
        { phrases: ['comma'], marks: [','], isOrdinary: isNamed },
        { phrases: ['semicolon', 'semi colon'], marks: [';'], isOrdinary: isNamed },
        { phrases: ['question mark'], marks: ['?'], isOrdinary: isNamed },
        { phrases: ['exclamation mark', 'exclamation point'], marks: ['!'], isOrdinary: isNamed },
        { phrases: ['new line', 'newline'], marks: ['\n'], isOrdinary: isOrdinaryLine },
        { phrases: ['new paragraph'], marks: ['\n\n'], isOrdinary: isOrdinaryLine },
    ],
    isCommonWord: (word) =>
        !/^(i|will|hope|bill)('|$)/.test(word) &&
        (/..(ing|[^mr]ed|ful|less|ness|tion|ment|ous|(al|ul|[ekstw])ly)$/.test(word) ||
            COMMON_WORDS.some((words) => words.has(word) || words.has(word.replace(/s$/, '')))),
};
