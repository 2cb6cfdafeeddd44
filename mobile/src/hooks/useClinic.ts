import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchClinic } from '@/services/accountService';
import type { TResult } from '@/services/apiTypes';

export function useClinic(): UseQueryResult<TResult<'getClinic'>> {
    return useQuery({ queryKey: ['clinic'], queryFn: ({ signal }) => fetchClinic({ signal }) });
}
