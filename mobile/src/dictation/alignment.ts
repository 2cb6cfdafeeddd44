import { bare } from './words';

// A little under the cost of dropping a word, so that a word heard differently still counts as the same word.
const REHEARD = 0.9;
// "Twenty five dollars" becomes "$25": one figure stands for several words.
const FOLDED_INTO_FIGURE = 0.5;

/**
 * How many words at the start of a revised transcript stand for the words heard `earlier`.
 * Counting is not enough, since a recogniser also joins, splits, adds and drops words: this takes the start
 * with the least edit distance.
 */
export function countCovered(earlier: readonly string[], revised: readonly string[]): number {
    const same = earlier.findIndex((word, index) => word !== revised[index]);
    if (same === -1) return earlier.length;

    const from = earlier.slice(same).map(bare);
    const to = revised.slice(same).map(bare);
    const costs = [Array.from({ length: to.length + 1 }, (_, added) => added)];
    const cost = (row: number, column: number): number => costs[row]?.[column] ?? Infinity;

    from.forEach((old, row) => {
        const line = [row + 1];
        costs.push(line);
        to.forEach((word, column) => {
            line.push(
                Math.min(
                    cost(row, column) + (old === word ? 0 : REHEARD),
                    cost(row, column + 1) + (/\d/.test(word) ? FOLDED_INTO_FIGURE : 1),
                    cost(row + 1, column) + 1,
                    `${from[row - 1] ?? ''}${old}` === word ? cost(row - 1, column) : Infinity,
                    `${to[column - 1] ?? ''}${word}` === old ? cost(row, column - 1) : Infinity,
                ),
            );
        });
    });

    const totals = costs[from.length] ?? [];
    return same + totals.indexOf(Math.min(...totals));
}
