import { MINUTE } from '@leeward/core/time/units';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { backoff } from '@/services/backoff';

import type { Vault } from './vault';

/** Android reads no stored value above 2 MB, and this one grows in UTF-8 and again in base64. */
const MAX_SAVED_CHARACTERS = 900_000;
const SAVE_INTERVAL = 250;
const SERVER_ERROR_RETRIES = 2;

type TPersistence = Omit<PersistQueryClientOptions, 'queryClient'>;

export function createQueryClient(): QueryClient {
    return new QueryClient({
        defaultOptions: {
            queries: {
                // Live events say when something has changed. Age is only a safety net.
                staleTime: 5 * MINUTE,
                gcTime: Infinity,
                // While offline a retry waits for the connection, so it never spins.
                retry: (failures, { code, isDefinite }) =>
                    code === 'offline' || (!isDefinite && failures < SERVER_ERROR_RETRIES),
                retryDelay: backoff,
            },
            // A change fails at once when offline. Queued, it could book a time long after the user had given up.
            mutations: { networkMode: 'always', gcTime: 0 },
        },
    });
}

/** Keeps the most recently fetched queries that fit. */
function serialize(saved: PersistedClient): string {
    let room = MAX_SAVED_CHARACTERS;
    const queries = [...saved.clientState.queries]
        .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
        // What is saved is the last good answer, not the failure of a later try.
        .map((query) => ({
            ...query,
            state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
        }))
        .filter((query) => {
            const { length } = JSON.stringify(query);
            if (length > room) return false;
            room -= length;
            return true;
        });
    return JSON.stringify({ ...saved, clientState: { queries, mutations: [] } });
}

export function persistenceIn(vault: Vault): TPersistence {
    return {
        persister: createAsyncStoragePersister({
            key: 'queries',
            storage: {
                getItem: (key) => vault.get<string>(key),
                setItem: (key, value) => vault.set(key, value),
                removeItem: (key) => vault.remove(key),
            },
            serialize,
            throttleTime: SAVE_INTERVAL,
        }),
        maxAge: Infinity,
        // Another version of the app may expect other shapes.
        buster: Constants.expoConfig?.version,
        dehydrateOptions: {
            shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.isPersisted !== false,
        },
    };
}
