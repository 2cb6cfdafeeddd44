import { passageFeatures } from './features';
import { isPlainStatement, wordingOf } from './statements';
import { type IWeights, scorer } from '../reading/weights';

/** Lower catches more, and flags more ordinary talk. */
const WORRYING_SCORE = 0;

/** A plain statement is always flagged: the weights can add a flag, and never take one away. */
export function crisisDetector(weights: IWeights): (text: string) => boolean {
    const scoreOf = scorer(weights);
    return (text) => {
        const wording = wordingOf(text);
        return (
            isPlainStatement(wording) || passageFeatures(wording).some((features) => scoreOf(features) > WORRYING_SCORE)
        );
    };
}
