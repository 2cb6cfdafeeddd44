import type { TDeletionRequest } from '@leeward/core/privacy/schemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { TResult } from '@/services/apiTypes';
import { downloadMyData, fetchDeletion, requestDeletion, withdrawDeletion } from '@/services/privacyService';

import { type IApiMutation, useApiMutation } from './useApiMutation';

export function useDeletion(): UseQueryResult<TResult<'getDeletion'>> {
    return useQuery({ queryKey: ['me', 'deletion'], queryFn: ({ signal }) => fetchDeletion({ signal }) });
}

export function useRequestDeletion(): IApiMutation<undefined, TDeletionRequest> {
    return useApiMutation({ mutationFn: requestDeletion, invalidates: ['me'] });
}

export function useWithdrawDeletion(): IApiMutation<string, undefined> {
    return useApiMutation({ mutationFn: withdrawDeletion, invalidates: ['me'] });
}

export function useDownloadMyData(): IApiMutation<string, boolean> {
    return useApiMutation({ mutationFn: downloadMyData });
}
