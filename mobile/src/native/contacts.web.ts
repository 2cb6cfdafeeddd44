import type { TContactOutcome } from './contactOutcome';

/** No page can write to an address book. */
export function saveContact(_name: string, _number: string): Promise<TContactOutcome> {
    return Promise.resolve('unavailable');
}
