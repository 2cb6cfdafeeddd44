import { useState } from 'react';

interface IPickedTime {
    /** Outlasts the sheet that confirms it, so that the sheet can slide away. */
    startAt: string | undefined;
    isOpen: boolean;
    pick: (startAt: string) => void;
    close: () => void;
}

export function usePickedTime(initial?: string): IPickedTime {
    const [picked, setPicked] = useState({ startAt: initial, isOpen: initial !== undefined });
    return {
        ...picked,
        pick: (startAt) => setPicked({ startAt, isOpen: true }),
        close: () => setPicked((last) => ({ ...last, isOpen: false })),
    };
}
