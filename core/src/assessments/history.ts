/** Each of these takes one client's results, newest first. */

import { type TInstrument } from './instruments';
import { type TAssessmentResult } from './schemas';

export function latestOf(
    results: readonly TAssessmentResult[],
    instrument: TInstrument,
): TAssessmentResult | undefined {
    return results.find((result) => result.instrument === instrument);
}

/** A result, then the earlier ones of its instrument. */
export function historyUpTo(results: readonly TAssessmentResult[], last: TAssessmentResult): TAssessmentResult[] {
    return results.slice(results.indexOf(last)).filter(({ instrument }) => instrument === last.instrument);
}

/** One that was never taken is due. */
export function isDue(results: readonly TAssessmentResult[], instrument: TInstrument, now: number): boolean {
    const latest = latestOf(results, instrument);
    return !latest || Date.parse(latest.dueAt) <= now;
}
