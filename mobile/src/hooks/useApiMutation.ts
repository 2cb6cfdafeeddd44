import { SECOND } from '@leeward/core/time/units';
import { hashKey, useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { type ApiError, asApiError } from '@/services/apiError';
import type { ICallOptions } from '@/services/apiTypes';
import { refreshTopic } from '@/services/live/refreshTopic';

export type { ApiError };

const PAYMENT_CHECKS = 20;
const PAYMENT_CHECK_INTERVAL = 3 * SECOND;

interface IOutcomeHandlers<TVariables, TResult> {
    onSuccess?: (result: TResult, variables: TVariables) => void;
    onError?: (error: ApiError, variables: TVariables) => void;
}

interface IApiMutationOptions<TVariables, TResult> extends IOutcomeHandlers<TVariables, TResult> {
    mutationFn: (variables: TVariables, options: ICallOptions) => Promise<TResult>;
    /** Topics to fetch again afterwards. After a refusal too: it often means that the screen was out of date. */
    invalidates?: readonly string[];
}

export interface IApiMutation<TVariables, TResult> {
    /** Does nothing while the last call is under way. */
    mutate: (variables: TVariables, handlers?: IOutcomeHandlers<TVariables, TResult>) => void;
    isPending: boolean;
    /** The server does not know yet how the charge went, and is being asked again. */
    isConfirming: boolean;
    error: ApiError | null;
    variables: TVariables | undefined;
    reset: () => void;
}

/** A change on the server that happens once, however often it is tapped or retried. */
export function useApiMutation<TVariables, TResult>({
    mutationFn,
    invalidates = [],
    onSuccess,
    onError,
}: IApiMutationOptions<TVariables, TResult>): IApiMutation<TVariables, TResult> {
    const client = useQueryClient();
    const isUnderWay = useRef(false);
    const unansweredKeys = useRef(new Map<string, string>());

    const mutation = useMutation({
        async mutationFn(variables: TVariables) {
            const request = hashKey([variables]);
            const idempotencyKey = unansweredKeys.current.get(request) ?? randomUUID();
            unansweredKeys.current.delete(request);
            try {
                return await mutationFn(variables, { idempotencyKey });
            } catch (cause) {
                const error = asApiError(cause);
                if (!error.isDefinite) unansweredKeys.current.set(request, idempotencyKey);
                throw error;
            }
        },
        retry: (failures, { code }) => code === 'payment_pending' && failures < PAYMENT_CHECKS,
        retryDelay: PAYMENT_CHECK_INTERVAL,
        onSuccess,
        onError,
        onSettled() {
            isUnderWay.current = false;
            for (const topic of invalidates) void refreshTopic(client, topic);
        },
    });

    return {
        mutate(variables, handlers) {
            if (isUnderWay.current) return;
            isUnderWay.current = true;
            mutation.mutate(variables, handlers);
        },
        isPending: mutation.isPending,
        isConfirming: mutation.isPending && mutation.failureReason?.code === 'payment_pending',
        error: mutation.error,
        variables: mutation.variables,
        reset() {
            if (!isUnderWay.current) mutation.reset();
        },
    };
}
