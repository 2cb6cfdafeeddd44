/** Text without its case, accents and punctuation. */
export function fold(text: string): string {
    return text
        .normalize('NFD')
        .replace(/[\p{M}\p{P}]/gu, '')
        .toLowerCase();
}

/** A test of folded text. Every word must be there, in any order: "o’neil jose" finds "José O'Neil". */
export function searchFor(search: string): (folded: string) => boolean {
    const words = fold(search).split(/\s+/);
    return (folded) => words.every((word) => folded.includes(word));
}

export function matchesSearch(text: string, search: string): boolean {
    return searchFor(search)(fold(text));
}
