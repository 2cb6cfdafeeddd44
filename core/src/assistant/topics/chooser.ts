import { topicFeatures } from './features';
import { type IWeights, scorer } from '../reading/weights';
import { TOPICS, type TTopic } from '../topics';

/** Each topic is weighed against all the others at once, so the right one is often under even odds. */
const LEAST_SCORE = -1.5;

export function topicChooser(weights: Record<TTopic, IWeights>): (text: string) => TTopic | null {
    const scorers = TOPICS.map((topic) => ({ topic, scoreOf: scorer(weights[topic]) }));
    return (text) => {
        const features = topicFeatures(text);
        const scores = scorers.map(({ topic, scoreOf }) => ({ topic, score: scoreOf(features) }));
        const [best] = scores.sort((a, b) => b.score - a.score);
        return best && best.score > LEAST_SCORE ? best.topic : null;
    };
}
