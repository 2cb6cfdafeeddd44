const isShown = (element: Element): boolean =>
    element.getClientRects().length > 0 && !element.closest('[aria-hidden=true]');

/** When the focused control has been hidden or removed, a keyboard or a screen reader resumes at the title. */
export function focusScreen(): void {
    requestAnimationFrame(() => {
        const { activeElement, body } = document;
        if (activeElement && activeElement !== body && isShown(activeElement)) return;

        const title = Array.from(document.querySelectorAll('h1')).find(isShown);
        if (!title) return;
        title.tabIndex = -1;
        title.style.outline = 'none';
        title.focus({ preventScroll: true });
    });
}
