import { MINUTE } from '@leeward/core/time/units';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchImage } from '@/services/uploadService';

export function usePrivateImage(url: string): UseQueryResult<string> {
    return useQuery({
        queryKey: ['images', url],
        queryFn: ({ signal }) => fetchImage(url, { signal }),
        staleTime: 'static',
        gcTime: MINUTE,
        meta: { isPersisted: false },
    });
}
