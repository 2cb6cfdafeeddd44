import type { TDevice } from '@leeward/core/auth/schemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type IApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { fetchDevices, signOutDevice } from '@/services/accessService';

export function useDevices(): UseQueryResult<TDevice[]> {
    // No event says that a device was merely used.
    return useQuery({ queryKey: ['me', 'devices'], queryFn: ({ signal }) => fetchDevices({ signal }), staleTime: 0 });
}

export function useSignOutDevice(onSuccess: () => void): IApiMutation<string, undefined> {
    return useApiMutation({ mutationFn: signOutDevice, invalidates: ['me'], onSuccess });
}
