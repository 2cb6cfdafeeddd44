/** For each concept, its words and phrases in both languages, separated by commas. "desapare-" stands for any ending. */
export type TVocabularies = Record<string, string>;

export interface IClause {
    words: string[];
    concepts: string[];
}

/** Stands for a word that no vocabulary lists. */
export const OTHER = 'X';

const MOST_WORDS = 4;
const SHORTEST_STEM = 3;
const LONGEST_STEM = 14;
const SKIPPED = new Set(['so', 'like', 'up', 'que', 'se', 'le', 'tan']);

/** Reads each clause as concepts, the longest phrase first: "nobody would miss me" is NOBODY WOULD NOTICE. */
export function clauseReader(vocabularies: TVocabularies): (wording: string) => IClause[] {
    const concepts = new Map(
        Object.entries(vocabularies).flatMap(([concept, entries]) =>
            entries.split(',').map((entry) => [entry.trim(), concept] as const),
        ),
    );

    function conceptOfStem(word: string): string {
        for (let letters = Math.min(word.length, LONGEST_STEM); letters >= SHORTEST_STEM; letters--) {
            const concept = concepts.get(`${word.slice(0, letters)}-`);
            if (concept) return concept;
        }
        return OTHER;
    }

    function firstConcept(words: string[]): { concept: string; length: number } {
        const phrase = words.join(' ');
        const concept = concepts.get(phrase);
        if (concept) return { concept, length: words.length };
        return words.length > 1 ? firstConcept(words.slice(0, -1)) : { concept: conceptOfStem(phrase), length: 1 };
    }

    function readClause(clause: string): IClause {
        const words = clause.split(' ');
        const found: string[] = [];
        for (let at = 0; at < words.length;) {
            const { concept, length } = firstConcept(words.slice(at, at + MOST_WORDS));
            if (concept !== OTHER || !SKIPPED.has(words[at] ?? '')) found.push(concept);
            at += length;
        }
        return { words, concepts: found };
    }

    return (wording) => wording.split(/[.,]/).map(readClause);
}
