/** Fitted to the examples by `npm run assistant -- fit`. */
export interface IWeights {
    bias: number;
    features: Record<string, number>;
}

/** Each feature says a little less when there are many. */
export function lengthFactor(features: number): number {
    return Math.sqrt(Math.sqrt(100 / (features + 20)));
}

/** Adds up the weights of a text's features. The sum is the log of the odds. */
export function scorer({ bias, features }: IWeights): (found: string[]) => number {
    const weights = new Map(Object.entries(features));
    return (found) =>
        bias + lengthFactor(found.length) * found.reduce((sum, feature) => sum + (weights.get(feature) ?? 0), 0);
}
