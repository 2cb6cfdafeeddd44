import type { TClientSummary } from '@leeward/core/charts/schemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchClients } from '@/services/chartService';

export function useClients(): UseQueryResult<TClientSummary[]> {
    return useQuery({ queryKey: ['clients', 'list'], queryFn: ({ signal }) => fetchClients({ signal }) });
}
