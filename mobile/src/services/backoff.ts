import { SECOND } from '@leeward/core/time/units';

const FIRST_WAIT = SECOND / 2;
const LONGEST_WAIT = 8 * SECOND;

/** Doubles with each failure, and is spread so that phones do not all return to a restarted server at once. */
export function backoff(failures: number): number {
    return Math.min(FIRST_WAIT * 2 ** failures, LONGEST_WAIT) * (1 - Math.random() / 2);
}

/** Waits, but no longer than until the signal is aborted. */
export function pause(duration: number, signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
        const finish = (): void => {
            clearTimeout(timer);
            signal.removeEventListener('abort', finish);
            resolve();
        };
        const timer = setTimeout(finish, signal.aborted ? 0 : duration);
        signal.addEventListener('abort', finish);
    });
}
