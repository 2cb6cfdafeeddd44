import { useQuery } from '@tanstack/react-query';

import type { TPushPermission } from '@/ports/push';
import { push } from '@ports/push';

interface IPushPermission {
    /** Undefined until it has been read. */
    permission: TPushPermission | undefined;
    /** Only ever from a tap on something that has said what notifications are for. */
    ask: () => void;
}

/** Read again on each return to the app, which may be from Settings. */
export function usePushPermission(): IPushPermission {
    const { data, refetch } = useQuery({
        queryKey: ['pushPermission'],
        queryFn: push.permission,
        networkMode: 'always',
        refetchOnWindowFocus: 'always',
        meta: { isPersisted: false },
    });
    return { permission: data, ask: () => void push.askPermission().then(() => refetch()) };
}
