import { SERVER_TIME_HEADER } from '@leeward/core/api/route';
import { routes } from '@leeward/core/api/routes';
import { HEARTBEAT_MS, liveEventSchema, QUIET_EVENT, type TLiveEvent } from '@leeward/core/live/events';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';

import { apiUrl } from '@/config/settings';
import { authorized } from '@/services/http/authorized';
import { errorOfReply } from '@/services/http/failures';
import { READ_TIMEOUT } from '@/services/http/send';
import { correctClock } from '@/stores/clockStore';

export interface IStreamListener {
    /** From now on no change is missed. Those before may have been. */
    onOpen?: () => void;
    /** Follows `onOpen`, with the milliseconds for which nothing had changed by then. */
    onQuiet?: (duration: number) => void;
    onEvent: (event: TLiveEvent) => void;
}

// axios cannot read a reply piece by piece on a phone.
async function connect(accessToken: string, signal: AbortSignal): Promise<ReadableStream<Uint8Array>> {
    const response = await fetch(apiUrl(routes.streamEvents.path), {
        headers: { Accept: routes.streamEvents.produces, Authorization: `Bearer ${accessToken}` },
        signal,
    });
    correctClock(response.headers.get(SERVER_TIME_HEADER));
    if (!response.ok || !response.body) throw errorOfReply(response.status, await response.text());
    return response.body;
}

/** Reads one stream until the server ends it. Rejects if it fails, falls silent or is aborted. */
export async function readEventStream(
    { onOpen, onQuiet, onEvent }: IStreamListener,
    signal: AbortSignal,
): Promise<void> {
    const connection = new AbortController();
    const hangUp = (): void => connection.abort();
    signal.addEventListener('abort', hangUp);
    let watchdog = setTimeout(hangUp, READ_TIMEOUT);

    const decoder = new TextDecoder();
    const parser = createParser({
        onEvent({ event: name, data }) {
            if (name === QUIET_EVENT) return onQuiet?.(Number(data));
            // A newer server may have topics that this build has not.
            const { data: event } = liveEventSchema.safeParse(JSON.parse(data));
            if (event) onEvent(event);
        },
    });

    try {
        const reader = (await authorized((accessToken) => connect(accessToken, connection.signal))).getReader();
        onOpen?.();
        for (;;) {
            clearTimeout(watchdog);
            watchdog = setTimeout(hangUp, HEARTBEAT_MS + READ_TIMEOUT);
            const { done, value } = await reader.read();
            if (done) return;
            parser.feed(decoder.decode(value, { stream: true }));
        }
    } finally {
        clearTimeout(watchdog);
        signal.removeEventListener('abort', hangUp);
        hangUp();
    }
}
