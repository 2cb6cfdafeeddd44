import { DOUBTFUL } from './figures';
import { HARMLESS } from './harmless';
import { ENGLISH_PHRASES } from './phrases/english';
import { SPANISH_PHRASES } from './phrases/spanish';
import { plainly } from './plainly';
import { mendSpelling } from './spelling';
import { normalise } from '../reading/normalise';
import { finder, masker } from '../reading/patterns';

// V8 compiles a pattern far faster for a text of over 1,000 characters, and compiles it again for one beyond Latin-1.
const WARM_UP_TEXTS = ['hello ', 'hello… '].map((word) => word.repeat(200));

const maskHarmless = masker(HARMLESS);
const maskDoubtful = masker(DOUBTFUL);
const PHRASES = [...ENGLISH_PHRASES, ...SPANISH_PHRASES].map(finder);

/** A message in plain words, with its figures of speech blanked out. */
export function wordingOf(text: string): string {
    return maskHarmless(plainly(mendSpelling(normalise(text))));
}

export function isPlainStatement(wording: string): boolean {
    const certain = maskDoubtful(wording);
    return PHRASES.some((isIn) => isIn(certain));
}

/** The part of `hasCrisisWording` that needs no weights, and so is small enough for the app. */
export function hasPlainStatement(text: string): boolean {
    return isPlainStatement(wordingOf(text));
}

/** Compiles the rules a group at a time, so that the first message need not wait for them. `pause` lets other work in. */
export async function warmUpCrisisRules(pause: () => Promise<void>): Promise<void> {
    for (const read of [maskHarmless, maskDoubtful, ...PHRASES]) {
        for (const text of WARM_UP_TEXTS) {
            await pause();
            read(text);
        }
    }
}
