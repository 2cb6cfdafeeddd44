import { MAX_ANSWER, SCALES, SELF_HARM_ITEM, type TBand, type TInstrument } from './instruments';

interface IChange {
    /** Below 0 means fewer symptoms. */
    points: number;
    isReliable: boolean;
}

export function scoreOf(answers: readonly number[]): number {
    return answers.reduce((sum, answer) => sum + answer, 0);
}

export function maxScoreOf(instrument: TInstrument): number {
    return SCALES[instrument].itemCount * MAX_ANSWER;
}

export function bandOf(instrument: TInstrument, score: number): TBand {
    const range = SCALES[instrument].bands.find(({ from, to }) => from <= score && score <= to);
    if (!range) throw new RangeError(`The score is outside the scale of ${instrument}.`);
    return range.band;
}

export function changeBetween(instrument: TInstrument, earlierScore: number, laterScore: number): IChange {
    const points = laterScore - earlierScore;
    return { points, isReliable: Math.abs(points) >= SCALES[instrument].reliableChange };
}

/** Whether this one answer calls for crisis resources and a flag, whatever the total. */
export function isCrisisAnswer(instrument: TInstrument, item: number, answer: number): boolean {
    return instrument === 'PHQ9' && item === SELF_HARM_ITEM && answer > 0;
}

export function crisisAnswerIn(instrument: TInstrument, answers: readonly number[]): number | undefined {
    return answers.find((answer, item) => isCrisisAnswer(instrument, item, answer));
}
