import type { TClientSummary } from '@leeward/core/charts/schemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchClients } from '@/services/chartService';

/** Each read enters the audit log, against every client in it. */
export function useClients(enabled: boolean): UseQueryResult<TClientSummary[]> {
    return useQuery({ queryKey: ['clients', 'list'], queryFn: ({ signal }) => fetchClients({ signal }), enabled });
}
