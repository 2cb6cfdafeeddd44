import { type IBandRange, SCALES, type TInstrument } from '@leeward/core/assessments/instruments';
import { maxScoreOf } from '@leeward/core/assessments/scoring';

/** Room for the scale, for the figure over a top score, and for the dates. */
export const MARGIN = { left: 24, top: 20, bottom: 24 };

const BAND_NAME_WIDTH = 100;
const FIRST_POINT_INSET = 22;
const DATE_WIDTH = 48;
const WIDEST_STEP = 110;

interface ITrendLayout<TResult> {
    bands: (IBandRange & { top: number; height: number })[];
    ticks: { score: number; y: number }[];
    points: { result: TResult; x: number; y: number; isLatest: boolean; hasDate: boolean }[];
}

/** `results` are oldest first. They stand evenly apart, and as many carry a date as have room. */
export function layOutTrend<TResult extends { score: number }>(
    instrument: TInstrument,
    results: readonly TResult[],
    { width, height }: { width: number; height: number },
): ITrendLayout<TResult> {
    const { bands } = SCALES[instrument];
    const max = maxScoreOf(instrument);
    // Every score has a row of its own, so that none sits on the line between two bands.
    const rowHeight = (height - MARGIN.top - MARGIN.bottom) / (max + 1);
    const topOf = (score: number): number => MARGIN.top + (max - score) * rowHeight;
    const yOf = (score: number): number => topOf(score) + rowHeight / 2;

    const last = results.length - 1;
    const room = Math.max(width - MARGIN.left - FIRST_POINT_INSET - BAND_NAME_WIDTH, 1);
    const step = Math.min(room / last, WIDEST_STEP);
    const firstX = MARGIN.left + FIRST_POINT_INSET + (room - step * last) / 2;

    return {
        bands: bands.map((band) => ({ ...band, top: topOf(band.to), height: (band.to - band.from + 1) * rowHeight })),
        ticks: [...bands.map(({ from }) => from), max].map((score) => ({ score, y: yOf(score) })),
        points: results.map((result, index) => ({
            result,
            x: firstX + index * step,
            y: yOf(result.score),
            isLatest: index === last,
            hasDate: (last - index) % Math.ceil(DATE_WIDTH / step) === 0,
        })),
    };
}
