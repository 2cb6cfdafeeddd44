import type { TTopic } from './topics';
import { topicChooser } from './topics/chooser';
import fitted from './topics/weights.json';

/** What a message to the care assistant is about, or null when no topic stands out. */
export const topicOf: (text: string) => TTopic | null = topicChooser(fitted.weights);
