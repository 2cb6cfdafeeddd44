/**
 * The notation of every rule. A phrase is a regular expression over normalised words, in which ` ~ ` stands for up to
 * four other words of the same sentence. Nothing may repeat without limit, so matching takes time in step with the text.
 */

const GAP = '(?:[ ,]\\w{1,24}){0,4}[ ,]';

/** Follows a phrase that counts only as the last words of its clause. */
export const END = '(?=[.,]|$)';

/** Any one of a list of phrases, separated by commas or lines. */
export function any(parts: TemplateStringsArray, ...vocabularies: string[]): string {
    const phrases = String.raw(parts, ...vocabularies)
        .split(/,\s|\n/)
        .map((phrase) => phrase.trim());
    return `(${phrases.filter(Boolean).join('|')})`;
}

function compile(phrases: string, betweenWords: string): RegExp {
    if (/[*+]|,}/.test(phrases)) throw new Error(`A phrase may not repeat without limit: ${phrases}`);
    const source = phrases
        .replace(/\((?!\?)/g, '(?:')
        .replace(/ ~ | /g, (space) => (space === ' ' ? betweenWords : GAP));
    return new RegExp(`\\b(?=\\w)${source}\\b`, 'g');
}

/** A test for the phrases, which punctuation between their words does not defeat. */
export function finder(phrases: string): (text: string) => boolean {
    const pattern = compile(phrases, '[ ,.]');
    return (text) => text.search(pattern) >= 0;
}

/** Every match of the phrases within a clause. */
export function collector(phrases: string): (text: string) => string[] {
    const pattern = compile(phrases, ' ');
    return (text) => text.match(pattern) ?? [];
}

/** Blanks the phrases out, where they are unbroken: "no quiero morir" is not "no, quiero morir". */
export function masker(phrases: string): (text: string) => string {
    const pattern = compile(phrases, ' ');
    return (text) => text.replace(pattern, '_');
}
