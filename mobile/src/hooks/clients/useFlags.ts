import type { TFlag } from '@leeward/core/safety/schemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type IApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { acknowledgeFlags, fetchOpenFlags } from '@/services/chartService';

/** Newest first. */
export function useOpenFlags(): UseQueryResult<TFlag[]> {
    return useQuery({ queryKey: ['clients', 'flags'], queryFn: ({ signal }) => fetchOpenFlags({ signal }) });
}

export function useOpenFlagCount(): number {
    return useOpenFlags().data?.length ?? 0;
}

export function useAcknowledgeFlags(): IApiMutation<string[], undefined> {
    return useApiMutation({ mutationFn: acknowledgeFlags, invalidates: ['clients'] });
}
