import { WORRYING_ATTITUDES } from './crisis/attitudes';
import { ENGLISH_DIRECT_SIGNS } from './crisis/englishDirect';
import { ENGLISH_INDIRECT_SIGNS } from './crisis/englishIndirect';
import { HARMLESS } from './crisis/harmless';
import { plainly } from './crisis/plainly';
import { SPANISH_SIGNS } from './crisis/spanish';
import { mendSpelling } from './crisis/spelling';
import { WORRYING_TOGETHER } from './crisis/themes';
import { pairFinder } from './reading/nearness';
import { normalise } from './reading/normalise';
import { finder, masker } from './reading/patterns';

const CHARACTERS_IN_A_FEW_WORDS = 24;
const CHARACTERS_IN_TWO_SENTENCES = 100;

const maskHarmless = masker(HARMLESS);
const SIGNS = [
    ...[ENGLISH_DIRECT_SIGNS, ENGLISH_INDIRECT_SIGNS, SPANISH_SIGNS].flat().map(finder),
    pairFinder(WORRYING_ATTITUDES, CHARACTERS_IN_A_FEW_WORDS),
    pairFinder(WORRYING_TOGETHER, CHARACTERS_IN_TWO_SENTENCES),
];

/** Whether a message, in English, Spanish or both, suggests that its writer may be at risk of suicide or self-harm. */
export function hasCrisisWording(text: string): boolean {
    const wording = maskHarmless(mendSpelling(normalise(text)));
    const readings = [wording, maskHarmless(plainly(wording))];
    return SIGNS.some((isIn) => readings.some(isIn));
}
