/** iOS sends a run's whole text each time, except that iOS 18 can begin again from nothing after a pause. */
import { bare, splitWords } from '@/dictation/words';

const PAUSE_MS = 1_000;

interface IUpdate {
    text: string;
    isFinal: boolean;
    at: number;
}

function keepsMostOf(earlier: string[], later: string[]): boolean {
    const kept = new Set(later.map(bare));
    return earlier.filter((word) => kept.has(bare(word))).length > earlier.length / 2;
}

function beginsAgain(earlier: string[], later: string[], followsPause: boolean): boolean {
    if (followsPause) return !keepsMostOf(earlier, later);
    // Words also shrink when they turn into a figure, as in "one hundred and five" and "105".
    return later.length * 3 < earlier.length && !/\d/.test(later.join(''));
}

/** Returns a function that takes each update of one run, and gives everything said in that run. */
export function createTranscript(): (update: IUpdate) => string {
    let banked: string[] = [];
    let current: string[] = [];
    let changedAt = 0;

    return ({ text, isFinal, at }) => {
        const words = splitWords(text);
        if (words.length > 0 && words.join(' ') !== current.join(' ')) {
            const whole = [...banked, ...current];
            const isWholeAgain =
                words.length >= whole.length &&
                keepsMostOf(banked, words.slice(0, banked.length)) &&
                keepsMostOf(current, words.slice(banked.length));
            if (isWholeAgain) banked = [];
            else if (beginsAgain(current, words, !isFinal && at - changedAt >= PAUSE_MS)) banked = whole;
            current = words;
            changedAt = at;
        }
        return [...banked, ...current].join(' ');
    };
}
