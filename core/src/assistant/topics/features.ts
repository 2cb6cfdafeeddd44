import { SUBJECTS } from './concepts';
import { mendSpelling } from './spelling';
import { clauseReader } from '../reading/concepts';
import { featuresOf } from '../reading/features';
import { GRAMMAR } from '../reading/grammar';
import { normalise } from '../reading/normalise';

const readClauses = clauseReader({ ...GRAMMAR, ...SUBJECTS });

export function topicFeatures(text: string): string[] {
    return featuresOf(readClauses(mendSpelling(normalise(text))));
}
