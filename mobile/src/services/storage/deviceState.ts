import type { StoreApi } from 'zustand';

import { useClockStore } from '@/stores/clockStore';
import { usePreferenceStore } from '@/stores/preferenceStore';

import { deviceVault } from './vaults';

async function keep<TState>(key: string, store: StoreApi<TState>): Promise<void> {
    store.setState((await deviceVault().get<Partial<TState>>(key)) ?? {});
    store.subscribe((state) => {
        // On a full disk the change still holds until the app closes.
        deviceVault()
            .set(key, state)
            .catch(() => undefined);
    });
}

/** Reads back the stores that outlast a restart, and saves each change to them from then on. */
export async function restoreDeviceState(): Promise<void> {
    await Promise.all([keep('preferences', usePreferenceStore), keep('clock', useClockStore)]);
}
