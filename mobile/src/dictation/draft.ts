/**
 * A field's text while it is spoken into. A recogniser keeps revising a run's words, so the draft remembers
 * where it put them: one passage for each place that the cursor has been during the run.
 */
import { countCovered } from './alignment';
import type { IDictationLanguage } from './languages/language';
import { phrase } from './phrasing';
import { caretAt, findEdit, follow, type IRange } from './ranges';

const TWO_LETTERS = /^[\p{L}\p{N}][\p{L}\p{N}'’-]$/u;

interface IPassage {
    words: readonly string[];
    /** Null once the user has edited it: from then on their version stands. */
    range: IRange | null;
}

export interface IDraft {
    text: string;
    selection: IRange;
    passages: readonly IPassage[];
    /** Some words were left out for lack of room. */
    isFull: boolean;
}

export interface IDraftRules {
    language: IDictationLanguage;
    maxLength: number;
}

export function createDraft(text: string, selection = caretAt(text.length)): IDraft {
    return { text, selection, passages: [], isFull: false };
}

/** Ends a run: its words become text like any other. */
export function settle({ text, selection }: IDraft): IDraft {
    return createDraft(text, selection);
}

/** An input may report a selection backwards, or ahead of the text that it belongs to. */
export function select(draft: IDraft, { start, end }: IRange): IDraft {
    const { length } = draft.text;
    return {
        ...draft,
        selection: { start: Math.min(start, end, length), end: Math.min(Math.max(start, end), length) },
    };
}

export function applyTyping(draft: IDraft, text: string): IDraft {
    const edit = findEdit(draft.text, text, draft.selection);
    const isInsideWord = (position: number): boolean =>
        position > 0 && TWO_LETTERS.test(text.slice(position - 1, position + 1));
    const passages = draft.passages.map(({ words, range }) => {
        const moved = follow(range, edit);
        // Letters typed onto a passage's first or last word edit it too.
        return { words, range: moved && !isInsideWord(moved.start) && !isInsideWord(moved.end) ? moved : null };
    });
    return { ...draft, text, passages, selection: caretAt(edit.start + edit.length) };
}

function rewrite(draft: IDraft, index: number, words: readonly string[], rules: IDraftRules): IDraft {
    const { text, selection, passages } = draft;
    const { range, words: earlier } = passages[index] ?? { range: null, words: [] };
    if (!range || words.join(' ') === earlier.join(' ')) {
        return { ...draft, passages: passages.map((passage, at) => (at === index ? { words, range } : passage)) };
    }

    const room = rules.maxLength - text.length + (range.end - range.start);
    let count = words.length;
    let written = phrase(words, text, range, rules.language);
    while (written.length > room && count > 0) {
        count -= 1;
        written = phrase(words.slice(0, count), text, range, rules.language);
    }
    const isFull = count < words.length;
    if (isFull && count < Math.max(1, earlier.length)) return { ...draft, isFull };

    const edit = { ...range, length: written.length };
    const end = range.start + written.length;
    return {
        text: text.slice(0, range.start) + written + text.slice(range.end),
        selection: selection.end === range.end ? caretAt(end) : (follow(selection, edit) ?? caretAt(end)),
        passages: passages.map((passage, at) =>
            at === index
                ? { words, range: { start: range.start, end } }
                : { ...passage, range: follow(passage.range, edit) },
        ),
        isFull: draft.isFull || isFull,
    };
}

/** Writes a run's latest transcript: revised words where they stand, and new ones at the cursor. */
export function applySpeech(draft: IDraft, words: readonly string[], rules: IDraftRules): IDraft {
    const { selection, passages } = draft;
    const continuesLast = selection.start === selection.end && passages.at(-1)?.range?.end === selection.end;
    let result = draft;
    let rest = words;

    for (const [index, passage] of passages.entries()) {
        const count = continuesLast && index === passages.length - 1 ? rest.length : countCovered(passage.words, rest);
        result = rewrite(result, index, rest.slice(0, count), rules);
        rest = rest.slice(count);
    }
    if (rest.length === 0) return result;

    const opened = { ...result, passages: [...result.passages, { words: [], range: result.selection }] };
    return rewrite(opened, passages.length, rest, rules);
}
