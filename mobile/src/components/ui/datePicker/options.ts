import type { ReactNode } from 'react';

/** Every date here is yyyy-MM-dd. */
export interface IDateLimits {
    minDate?: string;
    maxDate?: string;
}

export interface IDatePickerOptions extends IDateLimits {
    date: string | undefined;
    onPick: (date: string) => void;
}

export interface IDatePicker {
    open: () => void;
    /** Belongs just under the field. */
    view: ReactNode;
}
