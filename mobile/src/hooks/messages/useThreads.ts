import type { TThread } from '@leeward/core/messaging/schemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchThreads } from '@/services/messages/messageService';

import { keepOnly } from './useMessages';

export function useThreads(): UseQueryResult<TThread[]> {
    return useQuery({
        queryKey: ['messages', 'threads'],
        async queryFn({ client, signal }) {
            const threads = await fetchThreads({ signal });
            keepOnly(client, threads);
            return threads;
        },
    });
}

export function useUnreadCount(): number {
    return useThreads().data?.reduce((sum, { unreadCount }) => sum + unreadCount, 0) ?? 0;
}
