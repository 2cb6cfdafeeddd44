import type { IPage } from '@leeward/core/api/lists';
import type { TMessage, TThread } from '@leeward/core/messaging/schemas';
import {
    type InfiniteData,
    type QueryClient,
    useInfiniteQuery,
    type UseInfiniteQueryResult,
    useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { refreshTopic } from '@/services/live/refreshTopic';
import { fetchMessages } from '@/services/messages/messageService';

type TPages = InfiniteData<IPage<TMessage>, string | null>;

const ANY_THREAD = ['messages', 'thread'];
const keyOf = (threadId: string): string[] => [...ANY_THREAD, threadId];
const flatten = ({ pages }: TPages): TMessage[] => pages.flatMap(({ items }) => items);

/** Every page that is kept is fetched again with each new message, so a long look back is not kept. */
function dropEarlierPages(client: QueryClient, threadId: string): void {
    const queryKey = keyOf(threadId);
    const data = client.getQueryData<TPages>(queryKey);
    if (!data || data.pages.length === 1) return;
    client.setQueryData(queryKey, { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) });
    void client.invalidateQueries({ queryKey });
}

/** Newest first. */
export function useMessages(threadId: string): UseInfiniteQueryResult<TMessage[]> {
    const client = useQueryClient();
    useEffect(() => () => dropEarlierPages(client, threadId), [client, threadId]);

    return useInfiniteQuery({
        queryKey: keyOf(threadId),
        queryFn: ({ pageParam, signal }) => fetchMessages(threadId, pageParam, { signal }),
        initialPageParam: null as string | null,
        getNextPageParam: ({ nextCursor }) => nextCursor,
        select: flatten,
    });
}

/** A former client's messages must not stay on their provider's phone. */
export function keepOnly(client: QueryClient, threads: TThread[]): void {
    client.removeQueries({
        queryKey: ANY_THREAD,
        predicate: ({ queryKey }) => !threads.some(({ id }) => queryKey.includes(id)),
    });
}

/** Shows a message that the server has just taken, then fetches what came with it. */
export function showSent(client: QueryClient, message: TMessage): void {
    client.setQueryData<TPages>(keyOf(message.threadId), (data) => {
        const [latest, ...earlier] = data?.pages ?? [];
        if (!data || !latest || message.sequence <= (latest.items[0]?.sequence ?? 0)) return undefined;
        return { ...data, pages: [{ ...latest, items: [message, ...latest.items] }, ...earlier] };
    });
    void refreshTopic(client, 'messages');
}
