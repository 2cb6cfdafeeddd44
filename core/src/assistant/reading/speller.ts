import distance from 'damerau-levenshtein';

const TWO_SLIPS_FROM_LETTERS = 10;

export function words(list: string): string[] {
    return list.trim().split(/\s+/);
}

function isSlipFor(typed: string, keyword: string): boolean {
    const allowed = keyword.length >= TWO_SLIPS_FROM_LETTERS ? 2 : 1;
    return (
        typed.startsWith(keyword.charAt(0)) &&
        Math.abs(typed.length - keyword.length) <= allowed &&
        distance(typed, keyword).steps <= allowed
    );
}

/** Mends near misses of the keywords. `realWords` are those that merely look like one: "cancer" is not "cancel". */
export function speller(keywords: string[], realWords: string[]): (text: string) => string {
    const known = new Set([...keywords, ...realWords]);
    const mend = (typed: string): string =>
        known.has(typed) ? typed : (keywords.find((keyword) => isSlipFor(typed, keyword)) ?? typed);
    return (text) => text.replace(/[a-z]{4,}/g, mend);
}

/** Swaps each spelling, where it stands as whole words, for the one that it is mapped to. */
export function respeller(spellings: Map<string, string>): (text: string) => string {
    const pattern = new RegExp(`\\b(?:${[...spellings.keys()].join('|')})\\b`, 'g');
    return (text) => text.replace(pattern, (typed) => spellings.get(typed) ?? typed);
}

/** A phrase with one letter or space dropped, doubled, or swapped with the next. */
export function slipsOf(phrase: string): string[] {
    return Array.from(phrase).flatMap((letter, at) => {
        const [before, after] = [phrase.slice(0, at), phrase.slice(at + 1)];
        return [before + after, before + letter + letter + after, before + after.charAt(0) + letter + after.slice(1)];
    });
}
