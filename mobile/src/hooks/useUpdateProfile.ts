import type { TUser } from '@leeward/core/accounts/schemas';
import { useQueryClient } from '@tanstack/react-query';

import { updateProfile } from '@/services/accountService';
import type { TBody } from '@/services/apiTypes';

import { type IApiMutation, useApiMutation } from './useApiMutation';

export function useUpdateProfile(): IApiMutation<TBody<'updateMe'>, TUser> {
    const client = useQueryClient();
    return useApiMutation({
        mutationFn: updateProfile,
        onSuccess(_, { notifications, ...others }) {
            // The server counts days in the profile's zone and writes in its language, so any answer may now differ.
            if (Object.keys(others).length > 0) void client.invalidateQueries();
        },
    });
}
