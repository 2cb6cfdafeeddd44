/** A browser lays out what is under `content-visibility: hidden` only when it is measured, and then keeps the result. */
export function layOutHiddenTabs(): void {
    document.querySelectorAll('[aria-hidden=true] main > *').forEach((part) => part.getBoundingClientRect());
}
