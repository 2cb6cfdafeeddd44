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
