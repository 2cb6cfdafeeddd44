import { withoutShorthand } from './shorthand';
import { fold } from '../../text/search';

const LOOKALIKES: Record<string, string> = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', 5: 's', '!': 'i', '@': 'a', $: 's' };
const DROPPED_G = /\b(?:be|do|go|dy|liv|giv|tak|wak|end|hop|try|feel|wish|harm|hurt|burn|hang|jump|plann|fight)in\b/g;

/** Reads "k1ll", "d!e", "k*ll" and "d.i.e" as the words that they hide. */
function undisguised(text: string): string {
    return text
        .replace(/[💀☠🔪🔫]\ufe0f? ?(?=my ?self)/gu, ' kill ')
        .replace(
            /(?<=[a-z])[01345@$]|[05@$](?=[a-z]{3})|(?<=\b(?:[dklp]|su|su.c|unal))!(?=[a-z3])/g,
            (sign) => LOOKALIKES[sign] ?? sign,
        )
        .replace(/['’‘`´*\p{Cf}]/gu, '')
        .replace(/\b[a-z]([ ._-])[a-z](?:\1[a-z]){1,12}\b/g, (spelt) => spelt.replace(/[^a-z]/g, ''));
}

function separator(between: string): string {
    if (/[.!?\n]/.test(between)) return '.';
    return /[,;:—]/.test(between) ? ',' : ' ';
}

/** Plain lower-case words with one character between them: a space, a comma or a full stop. */
export function normalise(text: string): string {
    const plain = text.normalize('NFKC').replace(/[\p{L}\p{M}]+/gu, fold);
    const words = undisguised(plain)
        .replace(/([a-z])\1{2,}/g, '$1')
        .replace(DROPPED_G, '$&g')
        .replace(/[^a-z0-9]+/g, separator);
    return withoutShorthand(words.replace(/^\W|\W$/g, ''));
}
