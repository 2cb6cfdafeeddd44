import type { TBilling, TPayment } from '@leeward/core/payments/schemas';
import {
    queryOptions,
    useInfiniteQuery,
    type UseInfiniteQueryResult,
    usePrefetchQuery,
    useQuery,
    useQueryClient,
    type UseQueryResult,
} from '@tanstack/react-query';

import { type IApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { fetchBilling, fetchPayments, type INewCard, saveCard } from '@/services/paymentService';

const billingQuery = queryOptions({
    queryKey: ['billing', 'terms'],
    queryFn: ({ signal }) => fetchBilling({ signal }),
});

export function useBilling(): UseQueryResult<TBilling> {
    return useQuery(billingQuery);
}

/** So that a screen with prices opens with them in place. */
export function usePrefetchBilling(): void {
    usePrefetchQuery(billingQuery);
}

export function usePayments(): UseInfiniteQueryResult<TPayment[]> {
    return useInfiniteQuery({
        queryKey: ['billing', 'payments'],
        queryFn: ({ pageParam, signal }) => fetchPayments(pageParam || undefined, { signal }),
        initialPageParam: '',
        getNextPageParam: ({ nextCursor }) => nextCursor,
        select: ({ pages }) => pages.flatMap(({ items }) => items),
    });
}

export function useSaveCard(): IApiMutation<INewCard, TBilling> {
    const client = useQueryClient();
    return useApiMutation({
        mutationFn: saveCard,
        onSuccess: (billing) => void client.setQueryData(billingQuery.queryKey, billing),
    });
}
