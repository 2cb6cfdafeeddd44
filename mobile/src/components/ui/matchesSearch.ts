const fold = (text: string): string =>
    text
        .normalize('NFD')
        .replace(/[\p{M}\p{P}]/gu, '')
        .toLowerCase();

/** Every word must be there. Order, case, accents and punctuation never decide: "o’neil jose" finds "José O'Neil". */
export function matchesSearch(text: string, search: string): boolean {
    const folded = fold(text);
    return fold(search)
        .split(/\s+/)
        .every((word) => folded.includes(word));
}
