import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { isAppVisible, onVisibilityChange } from '@/native/visibility';
import { isOffline, setOffline, useConnectionStore } from '@/stores/connectionStore';

import { backoff, pause } from './backoff';
import { send } from './http/send';
import { runWhile } from './runWhile';

/** Like any call, this one records whether the API answered. */
export async function checkConnection(signal?: AbortSignal): Promise<void> {
    await send('getHealth', {}, { signal }).catch(() => undefined);
}

async function probe(signal: AbortSignal): Promise<void> {
    for (let failures = 0; !signal.aborted; failures++) {
        await pause(backoff(failures), signal);
        await checkConnection(signal);
    }
}

/** Notices a lost connection, finds it again, and tells the query cache of both. */
export function watchConnection(): () => void {
    // Left to itself, NetInfo would call a third party's server to test the connection.
    NetInfo.configure({ reachabilityShouldRun: () => false });

    onlineManager.setEventListener((setOnline) => useConnectionStore.subscribe(() => setOnline(!isOffline())));
    focusManager.setEventListener((setFocused) => onVisibilityChange(() => setFocused(isAppVisible())));

    const stopProbing = runWhile('offline', probe);
    const stopListening = NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === false) setOffline(true);
        if (isOffline()) void checkConnection();
    });
    return () => {
        stopProbing();
        stopListening();
    };
}
