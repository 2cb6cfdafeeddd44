import { ENGLISH_SIGNS } from './crisis/english';
import { HARMLESS } from './crisis/harmless';
import { SPANISH_SIGNS } from './crisis/spanish';
import { mendSpelling } from './crisis/spelling';
import { normalise } from './reading/normalise';
import { finder, masker } from './reading/patterns';

/** Words of emphasis, which can stand anywhere in a phrase: "end my damn life". */
const EMPHASIS =
    /\b(?:fu?c?king?|freaking|effing|(?:god)?damn|bloody|literally|honestly|actually|um|uh|puta|pinche|maldita)[ ,]/g;

const maskHarmless = masker(HARMLESS);
const SIGNS = [...ENGLISH_SIGNS, ...SPANISH_SIGNS].map(finder);

/** Whether a message, in English, Spanish or both, suggests that its writer may be at risk of suicide or self-harm. */
export function hasCrisisWording(text: string): boolean {
    const wording = maskHarmless(mendSpelling(normalise(text)).replace(EMPHASIS, ''));
    return SIGNS.some((isIn) => isIn(wording));
}
