const NOT_PART_OF_A_WORD = /[^\p{L}\p{N}']/gu;

/** iOS turns a spoken "new line" into a line break itself, so a break counts as a word. */
export function splitWords(text: string): string[] {
    return text.match(/\n+|\S+/g) ?? [];
}

/** A word without the capitals and punctuation that a recogniser adds and removes as it goes. */
export function bare(word: string): string {
    return word.toLowerCase().replace('’', "'").replace(NOT_PART_OF_A_WORD, '');
}

export function wordSet(list: string): ReadonlySet<string> {
    return new Set(splitWords(list));
}
