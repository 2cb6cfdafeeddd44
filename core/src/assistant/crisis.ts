import { WORRYING_ATTITUDES } from './crisis/attitudes';
import { ENGLISH_SIGNS } from './crisis/english';
import { HARMLESS } from './crisis/harmless';
import { SPANISH_SIGNS } from './crisis/spanish';
import { mendSpelling } from './crisis/spelling';
import { WORRYING_TOGETHER } from './crisis/themes';
import { pairFinder } from './reading/nearness';
import { normalise } from './reading/normalise';
import { finder, masker } from './reading/patterns';

/** Words of emphasis, which can stand anywhere in a phrase: "end my damn life". */
const EMPHASIS =
    /\b(?:fu?c?king?|freaking|effing|(?:god)?damn|bloody|literally|honestly|actually|um|uh|puta|pinche|maldita)[ ,]/g;

const CHARACTERS_IN_A_FEW_WORDS = 24;
const CHARACTERS_IN_TWO_SENTENCES = 100;

const maskHarmless = masker(HARMLESS);
const SIGNS = [
    ...ENGLISH_SIGNS.map(finder),
    ...SPANISH_SIGNS.map(finder),
    pairFinder(WORRYING_ATTITUDES, CHARACTERS_IN_A_FEW_WORDS),
    pairFinder(WORRYING_TOGETHER, CHARACTERS_IN_TWO_SENTENCES),
];

/** Whether a message, in English, Spanish or both, suggests that its writer may be at risk of suicide or self-harm. */
export function hasCrisisWording(text: string): boolean {
    const wording = maskHarmless(mendSpelling(normalise(text)).replace(EMPHASIS, ''));
    return SIGNS.some((isIn) => isIn(wording));
}
