import { create } from 'zustand';

/** Offline means that the API does not answer in time, whatever the phone says of its network. */
export const useConnectionStore = create(() => ({ isOffline: false }));

export function isOffline(): boolean {
    return useConnectionStore.getState().isOffline;
}

export function setOffline(value: boolean): void {
    if (value !== isOffline()) useConnectionStore.setState({ isOffline: value });
}
