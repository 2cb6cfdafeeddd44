import type { TAddress, TCodeEntry } from '@leeward/core/auth/schemas';
import { useQuery } from '@tanstack/react-query';

import { fetchSignInMethods, logOut, requestCode, signIn } from '@/services/authService';
import { serverNow } from '@/stores/clockStore';
import { useSentCodeStore } from '@/stores/sentCodeStore';

import { type IApiMutation, useApiMutation } from './useApiMutation';

/** Whether the server can send a code by SMS. Undefined until it has said. */
export function useCanText(): boolean | undefined {
    return useQuery({ queryKey: ['signInMethods'], queryFn: ({ signal }) => fetchSignInMethods({ signal }) }).data
        ?.phone;
}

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
    return useApiMutation({ mutationFn: () => logOut() });
}
