import type { TChart } from '@leeward/core/charts/schemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchChart } from '@/services/chartService';

/** Asked for at every opening, so that each is checked against the assignment, and audited. */
export function useChart(clientId: string): UseQueryResult<TChart | null> {
    return useQuery({
        queryKey: ['clients', 'chart', clientId],
        queryFn: ({ signal }) => fetchChart(clientId, { signal }),
        staleTime: 0,
    });
}
