/**
 * A read made just before the event stream opens could miss a change, and would have to be made again.
 * So reads wait for a stream that is opening, though never for long.
 */
import { SECOND } from '@leeward/core/time/units';

import { pause } from '@/services/backoff';

const LONGEST_HOLD = SECOND;

let gate = Promise.resolve();

/** Returns the function that lets reads through again. */
export function holdReads(): () => void {
    const released = new AbortController();
    gate = pause(LONGEST_HOLD, released.signal);
    return () => released.abort();
}

export function readsAllowed(): Promise<void> {
    return gate;
}
