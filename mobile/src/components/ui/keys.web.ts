import type { KeyboardEvent } from 'react';

const GROUP = '[role=radiogroup], [role=tablist], [role=toolbar]';
const MEMBER = ':is([role=radio], [role=tab], [role=button]):not([aria-disabled=true])';

function neighborOf(control: HTMLElement, key: string): HTMLElement | undefined {
    const members = Array.from(control.closest(GROUP)?.querySelectorAll<HTMLElement>(MEMBER) ?? []);
    const at = members.indexOf(control);
    const to = { ArrowLeft: at - 1, ArrowUp: at - 1, ArrowRight: at + 1, ArrowDown: at + 1, Home: 0, End: -1 }[key];
    return to === undefined ? undefined : members.at(to % members.length);
}

/** The arrows move within a group but never choose, because a choice can close a sheet or raise a safety flag. */
export const keyProps = {
    onKeyDown(event: KeyboardEvent<HTMLElement>): void {
        const { key, currentTarget: control } = event;
        if (event.target !== control || event.altKey || event.metaKey) return;

        const neighbor = neighborOf(control, key);
        // react-native-web answers Space on buttons only.
        const isPress = key === ' ' && control.role !== 'button';
        if (neighbor || isPress) event.preventDefault();
        neighbor?.focus();
        if (isPress && !event.repeat) control.click();
    },
};

/** For all but one member of a long group, so that Tab passes the group in one step. */
export const reachedByArrowsOnly = { tabIndex: -1 };
