import type { IDictationLanguage } from './languages/language';
import { readAt } from './punctuation';
import type { IRange } from './ranges';
import { bare } from './words';

// Only this much of the text around the words is read, so a long entry costs no more than a short one.
const CONTEXT_LENGTH = 80;

const AT_SENTENCE_START = /(^|\n|[.!?]["”’)]*)[\s¿¡"“(]*$/;
const AFTER_ABBREVIATION = /\b(dra?|mrs?|ms|sra?|vs|e\.g|i\.e|[ap]\. ?m)\. *$/i;
const TAKES_NO_SPACE_AFTER = /(^|[\s¿¡([“‘/]|(^|\s)["'])$/;
const TAKES_NO_SPACE_BEFORE = /^($|[\s,;:!?…)\]”’]|\.(?!\d)|["'](\s|$))/;
const TRAILING_MARK = /[.,;:!?]$/;

type TPlace = 'first' | 'afterMark' | 'afterWord';

function gap(left: string, right: string): string {
    return TAKES_NO_SPACE_AFTER.test(left.slice(-2)) || TAKES_NO_SPACE_BEFORE.test(right) ? '' : ' ';
}

function withCase(word: string, written: string, place: TPlace, language: IDictationLanguage): string {
    // "iPhone" and "PTSD" are spelt the same anywhere in a sentence.
    if (/\p{L}\p{Lu}/u.test(word)) return word;
    if (AT_SENTENCE_START.test(written) && (place === 'afterMark' || !AFTER_ABBREVIATION.test(written))) {
        return word.replace(/[\p{L}\p{N}]/u, (letter) => letter.toUpperCase());
    }
    // A recogniser takes the start of each run for the start of a sentence.
    return place === 'first' && language.isCommonWord(bare(word)) ? word.toLowerCase() : word;
}

/** Spoken words as the text to put in place of `range`: punctuated, with the spaces and capitals that fit there. */
export function phrase(words: readonly string[], text: string, range: IRange, language: IDictationLanguage): string {
    const before = text.slice(Math.max(0, range.start - CONTEXT_LENGTH), range.start);
    const after = text.slice(range.end, range.end + CONTEXT_LENGTH);
    const pieces: string[] = [];
    let written = before;
    let place: TPlace = 'first';

    const append = (piece: string): void => {
        pieces.push(gap(written, piece) + piece);
        written = (written + gap(written, piece) + piece).slice(-CONTEXT_LENGTH);
    };
    /** Takes back a mark that came with these words. One that was in the text already is not ours to remove. */
    const dropTrailingMark = (): void => {
        if (!TRAILING_MARK.test(pieces.at(-1) ?? '')) return;
        pieces.push((pieces.pop() ?? '').slice(0, -1));
        written = written.slice(0, -1);
    };

    for (let index = 0; index < words.length;) {
        const { length, marks } = readAt(words, index, written, language);
        for (const mark of marks ?? []) {
            if (TRAILING_MARK.test(mark) && !AFTER_ABBREVIATION.test(written)) dropTrailingMark();
            if (mark.startsWith('\n') || !written.trimEnd().endsWith(mark)) append(mark);
            place = 'afterMark';
        }
        if (!marks) {
            for (const word of words.slice(index, index + length)) {
                append(withCase(word, written, place, language));
                place = 'afterWord';
            }
        }
        index += length;
    }

    if (TRAILING_MARK.test(after.charAt(0))) dropTrailingMark();
    const result = pieces.join('');
    return result && result + gap(written, after);
}
