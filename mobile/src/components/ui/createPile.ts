import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** Makes a hook that tells each component using it whether it was mounted last, and so lies on top of the others. */
export function createPile(): () => boolean {
    const usePile = create<string[]>(() => []);

    return function useIsOnTop() {
        const id = useId();
        useEffect(() => {
            usePile.setState((ids) => [...ids, id], true);
            return () => usePile.setState((ids) => ids.filter((other) => other !== id), true);
        }, [id]);
        return usePile((ids) => ids.at(-1) === id);
    };
}
