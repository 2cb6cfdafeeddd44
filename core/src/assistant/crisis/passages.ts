const WORDS_IN_A_SENTENCE = 28;
const WORDS_IN_A_PASSAGE = 44;
const SENTENCES_IN_A_PASSAGE = 3;

const wordCount = (text: string): number => text.split(/[ ,.]/).length;

/** A sentence that runs on is cut at its commas and conjunctions, and failing those, every few words. */
function pieces(sentence: string): string[] {
    if (wordCount(sentence) <= WORDS_IN_A_SENTENCE) return [sentence];
    return sentence
        .split(/,| (?=(?:and|but|so|also|anyway|y|pero|ademas) )/)
        .flatMap((clause) => clause.match(/\w+(?: \w+){0,13}/g) ?? []);
}

/** Each sentence, and each run of a few. They are weighed apart, so a long message neither dilutes nor adds up. */
export function passagesOf(wording: string): string[] {
    const sentences = wording.split('.').flatMap(pieces);
    const runs = sentences.flatMap((_, first) =>
        Array.from({ length: SENTENCES_IN_A_PASSAGE }, (_, more) => sentences.slice(first, first + more + 1).join('.')),
    );
    return [...new Set(runs)].filter((run) => wordCount(run) <= WORDS_IN_A_PASSAGE);
}
