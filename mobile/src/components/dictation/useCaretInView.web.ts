import { useEffect } from 'react';

/** A browser scrolls to follow typing, but not text that the page writes. */
export function useCaretInView(inputId: string, caret: number | undefined): void {
    useEffect(() => {
        const input = document.getElementById(inputId);
        if (input instanceof HTMLTextAreaElement && caret === input.value.length) input.scrollTop = input.scrollHeight;
    }, [inputId, caret]);
}
