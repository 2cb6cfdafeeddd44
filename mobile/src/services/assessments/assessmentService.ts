import type { TInstrument } from '@leeward/core/assessments/instruments';
import type { TAssessmentResult } from '@leeward/core/assessments/schemas';

import { allPages } from '@/services/http/allPages';
import { callApi, type ICallOptions } from '@/services/http/callApi';

import type { ISitting } from './sittings';

export function fetchResults(options: ICallOptions): Promise<TAssessmentResult[]> {
    return allPages((cursor) => callApi('listAssessments', { query: { cursor } }, options));
}

export function submitSitting(instrument: TInstrument, sitting: ISitting): Promise<TAssessmentResult> {
    const { id: sittingId, answers, idempotencyKey } = sitting;
    return callApi('submitAssessment', { body: { instrument, answers, sittingId } }, { idempotencyKey });
}
