import { type CSSProperties, useRef } from 'react';

import type { IDatePicker, IDatePickerOptions } from './options';

/** The browser's calendar opens beside an input, so an unseen one marks the place. */
const ANCHOR: CSSProperties = { height: 0, padding: 0, border: 0, visibility: 'hidden' };

export function useDatePicker({ date = '', minDate, maxDate, onPick }: IDatePickerOptions): IDatePicker {
    const input = useRef<HTMLInputElement>(null);
    return {
        open: () => input.current?.showPicker(),
        view: (
            <input
                ref={input}
                type="date"
                value={date}
                min={minDate}
                max={maxDate}
                onChange={({ target }) => onPick(target.value)}
                style={ANCHOR}
            />
        ),
    };
}
