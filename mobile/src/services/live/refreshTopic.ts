import type { QueryClient } from '@tanstack/react-query';

/** Fetches a topic's queries again. An answer already on its way may predate the change, so it is dropped. */
export async function refreshTopic(client: QueryClient, topic: string): Promise<void> {
    await client.cancelQueries({ queryKey: [topic] });
    await client.invalidateQueries({ queryKey: [topic] });
}
