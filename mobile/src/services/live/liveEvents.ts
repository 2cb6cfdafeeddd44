import { HEARTBEAT_MS, type TLiveEvent } from '@leeward/core/live/events';

import { backoff, pause } from '@/services/backoff';
import { checkConnection } from '@/services/connectivity';
import { runWhile } from '@/services/runWhile';

import { type IStreamListener, readEventStream } from './eventStream';

interface ILiveListener {
    /** Changes may have gone unheard, so whatever was read before now must be read again. */
    onGap?: () => void;
    onEvent?: (event: TLiveEvent) => void;
}

const listeners = new Set<ILiveListener>();
const reportGap = (): void => listeners.forEach(({ onGap }) => onGap?.());
const reportEvent = (event: TLiveEvent): void => listeners.forEach(({ onEvent }) => onEvent?.(event));

/** Listens in on the app's one stream. Returns the function that stops listening. */
export function onLive(listener: ILiveListener): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

/** For when the user is waiting: reads at once, and again only if something changed before the stream was open. */
function catchUpBeside(): IStreamListener {
    const readAt = performance.now();
    reportGap();
    return {
        onQuiet(duration) {
            if (duration < performance.now() - readAt) reportGap();
        },
        onEvent: reportEvent,
    };
}

async function stream(signal: AbortSignal): Promise<void> {
    let listener = catchUpBeside();
    for (let failures = 0; !signal.aborted; failures++) {
        const startedAt = performance.now();
        // A proxy may break streams and nothing else, so a plain call decides whether the app is offline.
        await readEventStream(listener, signal).catch(() => checkConnection(signal));
        listener = { onOpen: reportGap, onEvent: reportEvent };
        if (performance.now() - startedAt > HEARTBEAT_MS) failures = 0;
        await pause(backoff(failures), signal);
    }
}

/** Keeps the stream open while the app is in view and online. Returns the function that closes it. */
export function keepStreamOpen(): () => void {
    return runWhile('online', stream);
}
