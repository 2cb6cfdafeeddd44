import type { TAssessmentResult } from '@leeward/core/assessments/schemas';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { fetchResults } from '@/services/assessments/assessmentService';

const RESULTS = ['assessments'];

/** Newest first. */
export function useResults(): UseQueryResult<TAssessmentResult[]> {
    return useQuery({ queryKey: RESULTS, queryFn: ({ signal }) => fetchResults({ signal }) });
}

/** Shows a new result without waiting for the next fetch. */
export function useKeepResult(): (result: TAssessmentResult) => void {
    const client = useQueryClient();
    return (result) =>
        void client.setQueryData<TAssessmentResult[]>(RESULTS, (known = []) => [
            result,
            ...known.filter(({ id }) => id !== result.id),
        ]);
}
