import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchImage } from '@/services/uploadService';

/** Held only while it is on screen. */
export function usePrivateImage(url: string): UseQueryResult<string> {
    return useQuery({
        queryKey: ['images', url],
        queryFn: ({ signal }) => fetchImage(url, { signal }),
        staleTime: 'static',
        gcTime: 0,
        meta: { isPersisted: false },
    });
}
