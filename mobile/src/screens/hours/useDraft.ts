import { useState } from 'react';

export interface IDraft<TValue> {
    value: TValue;
    isOpen: boolean;
    open: (value: TValue) => void;
    change: (changes: Partial<TValue>) => void;
    close: () => void;
}

/** What a sheet is editing. */
export function useDraft<TValue>(blank: TValue): IDraft<TValue> {
    const [value, setValue] = useState(blank);
    const [isOpen, setIsOpen] = useState(false);
    return {
        value,
        isOpen,
        open(opened) {
            setValue(opened);
            setIsOpen(true);
        },
        change: (changes) => setValue((current) => ({ ...current, ...changes })),
        close: () => setIsOpen(false),
    };
}
