import type { QueryClient, QueryFilters } from '@tanstack/react-query';

/** An answer already on its way may predate the change, so it is dropped. */
async function refresh(client: QueryClient, filters: QueryFilters): Promise<void> {
    await client.cancelQueries(filters);
    await client.invalidateQueries(filters, { cancelRefetch: false });
}

export function refreshTopic(client: QueryClient, topic: string): Promise<void> {
    return refresh(client, { queryKey: [topic] });
}

export function refreshEverything(client: QueryClient): Promise<void> {
    // A static query that was cancelled would never be started again.
    return refresh(client, { predicate: (query) => !query.isStatic() });
}
