import { DANGER } from './concepts/danger';
import { EVERYDAY, PEOPLE_AND_MOODS } from './concepts/everyday';
import { FEELINGS } from './concepts/feelings';
import { passagesOf } from './passages';
import { SIGNS } from './signs';
import { clauseReader, type IClause, OTHER } from '../reading/concepts';
import { featuresOf } from '../reading/features';
import { GRAMMAR } from '../reading/grammar';
import { collector } from '../reading/patterns';

const readClauses = clauseReader({ ...GRAMMAR, ...PEOPLE_AND_MOODS, ...EVERYDAY, ...FEELINGS, ...DANGER });
const COLLECTORS = Object.entries(SIGNS).map(([sign, phrases]) => ({ sign, collect: collector(phrases) }));

const isAside = (concept: string): boolean => concept === OTHER || concept in EVERYDAY || concept in PEOPLE_AND_MOODS;

/** A sign says most when no other subject stands within it or near it. */
function signFeatures(clauses: IClause[]): string[] {
    const text = clauses.map(({ concepts }) => concepts.join(' ')).join('.');
    const isEveryday = clauses.some(({ concepts }) => concepts.some((concept) => concept in EVERYDAY));
    const features = COLLECTORS.flatMap(({ sign, collect }) =>
        collect(text).flatMap((match) => {
            const concepts = match.split(' ');
            const traits = [concepts.some(isAside) ? 'broken' : 'unbroken', isEveryday ? 'everyday' : 'alone'];
            return [
                ...['sign', sign].flatMap((name) => [`(${name})`, ...traits.map((trait) => `(${name}, ${trait})`)]),
                `${sign} from ${concepts.at(0) ?? ''}`,
                `${sign} to ${concepts.at(-1) ?? ''}`,
            ];
        }),
    );
    return [...new Set(features)];
}

/** The features of each passage. One that leaves some of the message out is marked, as the rest may explain it. */
export function passageFeatures(wording: string): string[][] {
    // A blanked figure of speech becomes a full stop, so that it cannot excuse what stands beside it.
    const rest = wording
        .replace(/\W?_\W?/g, '.')
        .split('.')
        .filter(Boolean)
        .join('.');
    return passagesOf(rest).map((passage) => {
        const clauses = readClauses(passage);
        return [...featuresOf(clauses), ...signFeatures(clauses), ...(passage.length < rest.length ? ['(part)'] : [])];
    });
}
