import { INSTRUMENTS } from '@leeward/core/assessments/instruments';
import { bandOf, maxScoreOf } from '@leeward/core/assessments/scoring';

import { layOutTrend } from './trendLayout';

test.each(INSTRUMENTS)('every %s score is drawn inside its own band', (instrument) => {
    const results = Array.from({ length: maxScoreOf(instrument) + 1 }, (_, score) => ({ score }));
    const { points, bands } = layOutTrend(instrument, results, { width: 326, height: 216 });

    const drawnIn = points.map(({ y }) => bands.find(({ top, height }) => top < y && y < top + height).band);
    expect(drawnIn).toEqual(results.map(({ score }) => bandOf(instrument, score)));
});

test.each([1, 2, 5, 9])('with %i results on a small phone, the latest is dated and no dates collide', (length) => {
    const { points } = layOutTrend('PHQ9', Array(length).fill({ score: 10 }), { width: 256, height: 216 });
    const dated = points.filter(({ hasDate }) => hasDate);

    expect(dated.at(-1).isLatest).toBe(true);
    expect(dated.slice(1).filter(({ x }, index) => x - dated[index].x < 44)).toEqual([]);
});
