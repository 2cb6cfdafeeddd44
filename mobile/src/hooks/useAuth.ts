import type { TAddress } from '@leeward/core/auth/schemas';

import { logOut, requestCode, signIn, type TCodeEntry } from '@/services/authService';
import { serverNow } from '@/stores/clockStore';
import { useSentCodeStore } from '@/stores/sentCodeStore';

import { type IApiMutation, useApiMutation } from './useApiMutation';

export function useRequestCode(): IApiMutation<TAddress, undefined> {
    return useApiMutation({
        mutationFn: requestCode,
        onSuccess: (_, address) => useSentCodeStore.setState({ address, sentAt: serverNow() }),
    });
}

export function useSignIn(): IApiMutation<TCodeEntry, undefined> {
    return useApiMutation({ mutationFn: signIn, onSuccess: () => useSentCodeStore.setState({ address: null }) });
}

export function useLogOut(): IApiMutation<undefined, undefined> {
    return useApiMutation({ mutationFn: logOut });
}
