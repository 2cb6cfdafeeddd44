/** Logistic regression by AdaGrad, where an example is as positive as the most positive of its passages. */
import { hash } from 'node:crypto';

import { type IWeights, lengthFactor } from '@leeward/core/assistant/reading/weights';

export interface ISample {
    text: string;
    /** The features of each passage. */
    passages: string[][];
    isPositive: boolean;
    importance: number;
}

export interface IFitting {
    /** How freely a feature's weight may grow. */
    freedomOf: (feature: string) => number;
    /** A feature that fewer examples have gets no weight. */
    fewestExamples: number;
    passes: number;
    step: number;
    /** A lighter weight is left out of the table. */
    lightest: number;
}

interface ITerm {
    weight: number;
    freedom: number;
    squaredSlopes: number;
}

const SEED = 'leeward';
const SHRINKAGE = 0.002;
/** Until the weights can tell which passage matters, the longest stands for the example. */
const PASSES_ON_THE_LONGEST = 2;

const newTerm = (freedom: number): ITerm => ({ weight: 0, freedom, squaredSlopes: 1 });

function termsOf(samples: ISample[], { freedomOf, fewestExamples }: IFitting): Map<string, ITerm> {
    const counts = new Map<string, number>();
    for (const { passages } of samples)
        for (const feature of new Set(passages.flat())) counts.set(feature, (counts.get(feature) ?? 0) + 1);
    const common = [...counts].filter(([, count]) => count >= fewestExamples);
    return new Map(common.map(([feature]) => [feature, newTerm(freedomOf(feature))]));
}

function highest(passages: ITerm[][], measure: (passage: ITerm[]) => number): ITerm[] {
    const measures = passages.map(measure);
    return passages[measures.indexOf(Math.max(...measures))] ?? [];
}

function descend(term: ITerm, slope: number, step: number): void {
    const scaled = slope * term.freedom;
    term.squaredSlopes += scaled * scaled;
    term.weight -= (step * term.freedom * scaled) / Math.sqrt(term.squaredSlopes);
}

const rounded = ({ weight }: ITerm): number => Math.round(weight * 100) / 100;

export function fitWeights(samples: ISample[], fitting: IFitting): IWeights {
    const terms = termsOf(samples, fitting);
    const [bias, rare] = [newTerm(2), newTerm(0)];
    const scoreOf = (passage: ITerm[]): number =>
        bias.weight + lengthFactor(passage.length) * passage.reduce((sum, { weight }) => sum + weight, 0);

    const shuffled = samples
        .map((sample) => ({
            ...sample,
            place: hash('md5', SEED + sample.text),
            passages: sample.passages.map((features) => features.map((feature) => terms.get(feature) ?? rare)),
        }))
        .sort((a, b) => (a.place < b.place ? -1 : 1));

    for (let pass = 0; pass < fitting.passes; pass++) {
        for (const { passages, isPositive, importance } of shuffled) {
            const passage = highest(passages, pass < PASSES_ON_THE_LONGEST ? ({ length }) => length : scoreOf);
            const error = importance * (1 / (1 + Math.exp(-scoreOf(passage))) - Number(isPositive));
            const slope = error * lengthFactor(passage.length);
            descend(bias, error, fitting.step);
            for (const term of passage) descend(term, slope + SHRINKAGE * term.weight, fitting.step);
        }
    }

    const heaviestFirst = [...terms]
        .map(([feature, term]) => [feature, rounded(term)] as const)
        .filter(([, weight]) => Math.abs(weight) >= fitting.lightest)
        .sort(([, a], [, b]) => b - a);
    return { bias: rounded(bias), features: Object.fromEntries(heaviestFirst) };
}
