import { fold } from '../text/search';
import { TOPICS, type TTopic } from './topics';

export function topicOf(text: string): TTopic | null {
    const folded = fold(text);
    return TOPICS.find((topic) => folded.includes(topic.replace('_', ' '))) ?? null;
}
