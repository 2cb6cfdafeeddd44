import { create } from 'zustand';

/**
 * Offline means that the API does not answer in time, whatever the phone says of its network. Untrusted is one cause:
 * the phone refused the certificate. The app then acts as it does offline, and only its words differ.
 */
export const useConnectionStore = create(() => ({ isOffline: false, isUntrusted: false }));

export function isOffline(): boolean {
    return useConnectionStore.getState().isOffline;
}

export function setOffline(value: boolean, isUntrusted = false): void {
    const was = useConnectionStore.getState();
    if (value !== was.isOffline || isUntrusted !== was.isUntrusted)
        useConnectionStore.setState({ isOffline: value, isUntrusted });
}
