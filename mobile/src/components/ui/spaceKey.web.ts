import type { KeyboardEvent } from 'react';

/** react-native-web answers Space on buttons only, while checkboxes, radios, switches and tabs need it too. */
export const spaceKeyProps = {
    onKeyDown(event: KeyboardEvent<HTMLElement>): void {
        if (event.key !== ' ' || event.target !== event.currentTarget) return;
        event.preventDefault();
        if (!event.repeat) event.currentTarget.click();
    },
};
