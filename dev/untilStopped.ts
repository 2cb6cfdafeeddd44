import { stopSignal } from '@leeward/server/cli/upkeep/stopSignal';

const LOOK_EVERY_MS = 100;

const firstParent = process.ppid;

function orphaned(): Promise<void> {
    return new Promise((resolve) => {
        setInterval(() => {
            if (process.ppid !== firstParent) resolve();
        }, LOOK_EVERY_MS).unref();
    });
}

/** For a script that npm runs. npm hands a signal to the script's shell, and some shells die without passing it on. */
export function untilStopped(): Promise<void> {
    return Promise.race([stopSignal(), orphaned()]);
}
