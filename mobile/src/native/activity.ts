/** When the app was last used, by the device's own clock: idleness has nothing to do with the server's. */

let activeAt = 0;
const listeners = new Set<() => void>();

export function markActive(): void {
    activeAt = Date.now();
}

/** Long ago, for an app that has just started. */
export function lastActiveAt(): number {
    return activeAt;
}

/** Reports input that is not a touch. Returns the function that stops. */
export function onOtherInput(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

/** The keyboard is no part of the app, which gets no touch from it. */
export function reportTyping(): void {
    listeners.forEach((listener) => listener());
}
