import type { TAddress, TAddressKind, TCodeEntry } from '@leeward/core/auth/schemas';

import { type IApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { changeAddress, removeAddress, requestAddressCode } from '@/services/accessService';
import { serverNow } from '@/stores/clockStore';
import { useSentCodeStore } from '@/stores/sentCodeStore';

export function useRequestAddressCode(): IApiMutation<TAddress, undefined> {
    return useApiMutation({
        mutationFn: requestAddressCode,
        onSuccess: () => useSentCodeStore.setState({ sentAt: serverNow() }),
    });
}

export function useChangeAddress(onSuccess: () => void): IApiMutation<TCodeEntry, undefined> {
    return useApiMutation({ mutationFn: changeAddress, onSuccess });
}

export function useRemoveAddress(onSuccess: () => void): IApiMutation<TAddressKind, undefined> {
    return useApiMutation({ mutationFn: removeAddress, onSuccess });
}
