import type { TThread } from '@leeward/core/messaging/schemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchThreads } from '@/services/messages/messageService';

export function useThreads(): UseQueryResult<TThread[]> {
    return useQuery({ queryKey: ['messages', 'threads'], queryFn: ({ signal }) => fetchThreads({ signal }) });
}

export function useUnreadCount(): number {
    return useThreads().data?.reduce((sum, { unreadCount }) => sum + unreadCount, 0) ?? 0;
}
