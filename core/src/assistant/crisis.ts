import { ENGLISH_HINTS } from './crisis/english/hints';
import { ENGLISH_SIGNS } from './crisis/english/signs';
import { EVERYDAY_SUBJECTS } from './crisis/everyday';
import { HARMLESS } from './crisis/harmless';
import { loosely } from './crisis/loosely';
import { WORRYING_ATTITUDES } from './crisis/pairs/attitudes';
import { WORRYING_BEHAVIOURS } from './crisis/pairs/behaviours';
import { WORRYING_TOGETHER } from './crisis/pairs/themes';
import { plainly } from './crisis/plainly';
import { SPANISH_HINTS } from './crisis/spanish/hints';
import { SPANISH_SIGNS } from './crisis/spanish/signs';
import { mendSpelling } from './crisis/spelling';
import { UNDERTONES, WORRYING_WEIGHT } from './crisis/undertones';
import { clusterLocator, pairLocators, unlessNear } from './reading/nearness';
import { normalise } from './reading/normalise';
import { finder, locator, masker } from './reading/patterns';

const CHARACTERS_IN_A_FEW_WORDS = 24;
const CHARACTERS_IN_A_SENTENCE = 50;
const CHARACTERS_IN_TWO_SENTENCES = 100;
// V8 compiles a pattern far faster for a text of over 1,000 characters, and compiles it again for one beyond Latin-1.
const WARM_UP_TEXTS = ['hello ', 'hello… '].map((word) => word.repeat(200));

const maskHarmless = masker(HARMLESS);
const locateEverydaySubjects = locator(EVERYDAY_SUBJECTS);

const PAIRS = [
    ...pairLocators(WORRYING_ATTITUDES, CHARACTERS_IN_A_FEW_WORDS),
    ...pairLocators(WORRYING_TOGETHER, CHARACTERS_IN_TWO_SENTENCES),
];
const AMBIGUOUS = [
    ...[...ENGLISH_HINTS, ...SPANISH_HINTS].map(locator),
    ...pairLocators(WORRYING_BEHAVIOURS, CHARACTERS_IN_A_SENTENCE),
    clusterLocator(UNDERTONES, WORRYING_WEIGHT, CHARACTERS_IN_A_SENTENCE),
];
const SIGNS = [
    ...[...ENGLISH_SIGNS, ...SPANISH_SIGNS].map(finder),
    ...PAIRS.map((locate) => (text: string) => locate(text).length > 0),
    ...AMBIGUOUS.map((locate) => unlessNear(locate, locateEverydaySubjects, CHARACTERS_IN_A_SENTENCE)),
];

/** Whether a message, in English, Spanish or both, suggests that its writer may be at risk of suicide or self-harm. */
export function hasCrisisWording(text: string): boolean {
    const wording = maskHarmless(mendSpelling(normalise(text)));
    const plain = maskHarmless(plainly(wording));
    const readings = [...new Set([wording, plain, loosely(plain)])];
    return SIGNS.some((isIn) => readings.some(isIn));
}

/** Compiles the rules a group at a time, so that the first message need not wait for them. `pause` lets other work in. */
export async function warmUpCrisisRules(pause: () => Promise<void>): Promise<void> {
    for (const read of [maskHarmless, locateEverydaySubjects, ...SIGNS]) {
        for (const text of WARM_UP_TEXTS) {
            await pause();
            read(text);
        }
    }
}
