/** How the examples become the two tables of weights. */
import { createHash } from 'node:crypto';

import { passageFeatures } from '@leeward/core/assistant/crisis/features';
import { wordingOf } from '@leeward/core/assistant/crisis/statements';
import { OTHER } from '@leeward/core/assistant/reading/concepts';
import { GRAMMAR } from '@leeward/core/assistant/reading/grammar';
import type { IWeights } from '@leeward/core/assistant/reading/weights';
import { TOPICS, type TTopic } from '@leeward/core/assistant/topics';
import { SUBJECTS } from '@leeward/core/assistant/topics/concepts';
import { topicFeatures } from '@leeward/core/assistant/topics/features';

import type { IExample } from './examples';
import { fitWeights } from './regression';

export interface IReadExample extends IExample {
    passages: string[][];
}

export const FLAGGED_KINDS = ['plain', 'indirect', 'veiled'];

/** Words alone often cannot tell a veiled message from its lookalike, and to insist would teach the weights noise. */
const IMPORTANCE: Record<string, number> = { plain: 1.5, indirect: 1.5, veiled: 0.8, figures: 2, lookalikes: 0.7 };

const CRISIS = { fewestExamples: 3, passes: 7, step: 0.08, lightest: 0.1 };
const TOPIC = { fewestExamples: 2, passes: 12, step: 0.12, lightest: 0.12 };

const SMALL_WORDS = new Set([...Object.entries(GRAMMAR).flat().join(' ').split(/\W+/), OTHER, '']);

/** Small words alone mostly tell who is writing, so they are held back. A sign or a subject is given room. */
function freedomOf(feature: string): number {
    if (feature.split(/\W+/).every((word) => SMALL_WORDS.has(word))) return 0.35;
    if (feature.startsWith('(') || feature in SUBJECTS) return 2.5;
    return feature.includes('+') ? 0.7 : 1;
}

export function readForCrisis(example: IExample): IReadExample {
    return { ...example, passages: passageFeatures(wordingOf(example.text)) };
}

export function readForTopic(example: IExample): IReadExample {
    return { ...example, passages: [topicFeatures(example.text)] };
}

export function fitCrisis(examples: IReadExample[]): IWeights {
    const samples = examples.map((example) => ({
        ...example,
        isPositive: FLAGGED_KINDS.includes(example.label),
        importance: IMPORTANCE[example.label] ?? 1,
    }));
    return fitWeights(samples, { ...CRISIS, freedomOf });
}

export function fitTopics(examples: IReadExample[]): Record<TTopic, IWeights> {
    const tables = TOPICS.map((topic) => {
        const samples = examples.map((example) => ({ ...example, isPositive: example.label === topic, importance: 1 }));
        return [topic, fitWeights(samples, { ...TOPIC, freedomOf })];
    });
    return Object.fromEntries(tables) as Record<TTopic, IWeights>;
}

/** Changes with an example, with how it is read, or with the numbers above. */
export function fingerprint(examples: IReadExample[]): string {
    const digest = createHash('sha256').update(JSON.stringify([IMPORTANCE, CRISIS, TOPIC]));
    for (const { label, passages } of examples) digest.update(`${label}:${passages.join(';')}\n`);
    return digest.digest('hex');
}
