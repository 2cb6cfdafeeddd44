import { QueryClientProvider, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactElement, type ReactNode, useState } from 'react';

import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { createQueryClient, persistenceIn } from '@/services/storage/queryCache';
import { userVault } from '@/services/storage/vaults';
import { useSessionStore } from '@/stores/sessionStore';

interface IProviderProps {
    children: ReactNode;
}

function LiveOnceRestored({ children }: IProviderProps): ReactNode {
    useLiveUpdates();
    return useIsRestoring() ? null : children;
}

function UserCache({ children }: IProviderProps): ReactElement {
    const [client] = useState(createQueryClient);
    const [persistence] = useState(() => persistenceIn(userVault()));
    return (
        <PersistQueryClientProvider
            client={client}
            persistOptions={persistence}
            onSuccess={() => client.invalidateQueries({ refetchType: 'none' })}
        >
            <LiveOnceRestored>{children}</LiveOnceRestored>
        </PersistQueryClientProvider>
    );
}

function VisitorCache({ children }: IProviderProps): ReactElement {
    const [client] = useState(createQueryClient);
    return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

/** Each sign-in gets a cache of its own, so nothing of one user's can reach the next. */
export function QueryProvider({ children }: IProviderProps): ReactElement {
    const userId = useSessionStore(({ user }) => user?.id);
    return userId ? <UserCache key={userId}>{children}</UserCache> : <VisitorCache>{children}</VisitorCache>;
}
