import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** Makes a hook that tells each component using it whether it came last, and so lies on top of the others. */
export function createPile(): (isInPile?: boolean) => boolean {
    const usePile = create<string[]>(() => []);

    return function useIsOnTop(isInPile = true) {
        const id = useId();
        useEffect(() => {
            if (!isInPile) return undefined;
            usePile.setState((ids) => [...ids, id], true);
            return () => usePile.setState((ids) => ids.filter((other) => other !== id), true);
        }, [id, isInPile]);
        return usePile((ids) => ids.at(-1) === id);
    };
}
