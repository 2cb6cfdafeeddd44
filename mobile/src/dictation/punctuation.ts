import type { ICommand, IDictationLanguage } from './languages/language';
import { bare, splitWords } from './words';

const LOOK_BACK_WORDS = 5;
const LAST_CLAUSE = /[^.,;:!?…\n]*$/;
const ENDS_CLAUSE = /[.,;:!?…]$/;

interface IMatch {
    command: ICommand;
    length: number;
}

interface IReading {
    /** How many words were read. */
    length: number;
    /** What they ask for; absent when they are meant as words. */
    marks?: readonly string[];
}

function matchAt(words: readonly string[], index: number, language: IDictationLanguage): IMatch | undefined {
    const first = bare(words[index] ?? '');
    for (const command of language.commands) {
        for (const phrase of command.phrases) {
            if (!phrase.startsWith(first)) continue;
            const parts = phrase.split(' ');
            const isSaid = parts.every((part, offset) => {
                const word = words[index + offset] ?? '';
                return bare(word) === part && (offset === parts.length - 1 || !ENDS_CLAUSE.test(word));
            });
            if (isSaid) return { command, length: parts.length };
        }
    }
    return undefined;
}

/** Reads the word or the spoken punctuation at `index`, given the text `written` just before it. */
export function readAt(
    words: readonly string[],
    index: number,
    written: string,
    language: IDictationLanguage,
): IReading {
    const match = matchAt(words, index, language);
    if (!match) return { length: 1 };

    const { command, length } = match;
    const earlier = splitWords(LAST_CLAUSE.exec(written)?.[0] ?? '')
        .slice(-LOOK_BACK_WORDS)
        .map(bare)
        .reverse();
    const next = ENDS_CLAUSE.test(words[index + length - 1] ?? '') ? '' : (words[index + length] ?? '');
    const hasNothingToClose = ENDS_CLAUSE.test(command.marks.join('')) && /(^|\n) *$/.test(written);
    const around = {
        earlier,
        previous: earlier[0] ?? '',
        next: bare(next),
        afterNext: bare(words[index + length + 1] ?? ''),
        isNextCapitalised: /^\p{Lu}/u.test(next),
        isAlone: length === words.length,
    };
    return hasNothingToClose || command.isOrdinary(around) ? { length } : { length, marks: command.marks };
}
