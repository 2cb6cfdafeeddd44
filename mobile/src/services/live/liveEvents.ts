import { HEARTBEAT_MS } from '@leeward/core/live/events';

import { backoff, pause } from '@/services/backoff';
import { checkConnection } from '@/services/connectivity';
import { holdReads } from '@/services/http/readGate';
import { runWhile } from '@/services/runWhile';

import { type IStreamListener, readEventStream } from './eventStream';

const listeners = new Set<Partial<IStreamListener>>();

/** Listens in on the app's one stream. Returns the function that stops listening. */
export function onLive(listener: Partial<IStreamListener>): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

async function streamOnce(signal: AbortSignal): Promise<void> {
    const releaseReads = holdReads();
    const everyone: IStreamListener = {
        onOpen() {
            listeners.forEach(({ onOpen }) => onOpen?.());
            releaseReads();
        },
        onEvent: (event) => listeners.forEach(({ onEvent }) => onEvent?.(event)),
    };
    await readEventStream(everyone, signal).finally(releaseReads);
}

async function stream(signal: AbortSignal): Promise<void> {
    for (let failures = 0; !signal.aborted; failures++) {
        const startedAt = performance.now();
        // A proxy may break streams and nothing else, so a plain call decides whether the app is offline.
        await streamOnce(signal).catch(() => checkConnection(signal));
        if (performance.now() - startedAt > HEARTBEAT_MS) failures = 0;
        await pause(backoff(failures), signal);
    }
}

/** Keeps the stream open while the app is in view and online. Returns the function that closes it. */
export function keepStreamOpen(): () => void {
    return runWhile('online', stream);
}
