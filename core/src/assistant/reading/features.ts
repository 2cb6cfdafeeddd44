import { type IClause, OTHER } from './concepts';

const STEM_LETTERS = 5;
const NEAR = 3;
const FAR = 12;
const GLUE = new Set(['THE', 'TO', 'OF', 'IN', 'AND', 'IS', 'WITH', 'FOR']);

/** Each two and three in a row. `^` and `$` are the edges of the clause. */
function runs(items: string[]): string[] {
    const found: string[] = [];
    let [pair, last] = ['', '^'];
    for (const item of [...items, '$']) {
        if (pair) found.push(`${pair} ${item}`);
        [pair, last] = [`${last} ${item}`, item];
        found.push(pair);
    }
    return found;
}

function pairs(concepts: string[], reach: number, name: (first: string, second: string) => string): string[] {
    return concepts.flatMap((first, at) => concepts.slice(at + 1, at + 1 + reach).map((second) => name(first, second)));
}

function clauseFeatures({ words, concepts }: IClause): string[] {
    const gist = concepts.filter((concept) => !GLUE.has(concept)).slice(-FAR);
    const ending = gist.pop();
    return [
        ...words,
        ...words.filter((word) => word.length >= STEM_LETTERS).map((word) => `${word.slice(0, STEM_LETTERS)}-`),
        ...runs(words),
        ...runs(
            concepts.filter((concept, at) => concept !== 'THE' && (concept !== OTHER || concepts[at - 1] !== OTHER)),
        ),
        ...gist.map((concept) => `${concept} … ${ending ?? ''} $`),
    ];
}

/** All that may carry a weight: words, stems, runs of words or concepts, near pairs (`A ~ B`) and far ones (`A + B`). */
export function featuresOf(clauses: IClause[]): string[] {
    const gist = clauses.flatMap(({ concepts }) => concepts).filter((each) => each !== OTHER && !GLUE.has(each));
    return [
        ...new Set([
            ...clauses.flatMap(clauseFeatures),
            ...gist,
            ...pairs(gist, NEAR, (first, second) => `${first} ~ ${second}`),
            ...pairs(gist, FAR, (first, second) => (first < second ? `${first} + ${second}` : `${second} + ${first}`)),
        ]),
    ];
}
