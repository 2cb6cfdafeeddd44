/** In local storage, so that work in one tab keeps the others open, and a reload changes nothing. */
const KEY = 'leeward.activeAt';

export function markActive(): void {
    localStorage.setItem(KEY, String(Date.now()));
}

export function lastActiveAt(): number {
    return Number(localStorage.getItem(KEY)) || 0;
}

export function onOtherInput(listener: () => void): () => void {
    const listening = new AbortController();
    for (const type of ['pointerdown', 'click', 'keydown', 'wheel'])
        document.addEventListener(type, listener, { capture: true, passive: true, signal: listening.signal });
    return () => listening.abort();
}

export function reportTyping(): void {
    // The page has heard the key already.
}
