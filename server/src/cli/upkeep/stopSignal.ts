import { once } from 'node:events';

/** Resolves at the first SIGINT or SIGTERM. A second one ends the process at once, as usual. */
export async function stopSignal(): Promise<void> {
    await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
}
