import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';

import { refreshProfile } from '@/services/accountService';
import { keepStreamOpen, onLive } from '@/services/live/liveEvents';
import { refreshEverything, refreshTopic } from '@/services/live/refreshTopic';

/** Keeps the signed-in user, and every query, in step with the server. */
export function useLiveUpdates(): void {
    const client = useQueryClient();

    // A layout effect, so that the stream is opening before any screen starts to fetch.
    useLayoutEffect(() => {
        const stopListening = onLive({
            onGap: () => void refreshEverything(client),
            onEvent: ({ topic }) => void refreshTopic(client, topic),
        });
        const closeStream = keepStreamOpen();
        return () => {
            stopListening();
            closeStream();
        };
    }, [client]);

    useQuery({ queryKey: ['me'], queryFn: ({ signal }) => refreshProfile({ signal }), meta: { isPersisted: false } });
}
