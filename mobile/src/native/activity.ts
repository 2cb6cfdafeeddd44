/** When the app was last used, by the device's own clock: idleness has nothing to do with the server's. */

let activeAt = 0;

export function markActive(): void {
    activeAt = Date.now();
}

/** Long ago, for an app that has just started. */
export function lastActiveAt(): number {
    return activeAt;
}

/** Reports input that is not a touch. Returns the function that stops. */
export function onOtherInput(_listener: () => void): () => void {
    return () => undefined;
}
