import { NavigationContainerRefContext, useLinkTo } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { useIsOffline } from '@/hooks/useIsOffline';
import { registerDevice, showNews } from '@/services/notifications/notificationService';
import { useLockStore } from '@/stores/lockStore';
import { push } from '@ports/push';

/** Shows the server's news as notifications, and opens the screen of whichever notification is tapped. */
export function useNews(): void {
    const navigation = use(NavigationContainerRefContext);
    const linkTo = useLinkTo();
    const isOffline = useIsOffline();

    useEffect(() => {
        // Nothing waits on it, and the next start or reconnection tries again.
        if (!isOffline) registerDevice().catch(() => undefined);
    }, [isOffline]);

    useEffect(
        () =>
            push.onMessage((message) => {
                const onScreen: { id?: string } = navigation?.getCurrentRoute()?.params ?? {};
                const isInView = !!message.id && message.id === onScreen.id && !useLockStore.getState().isLocked;
                if (!isInView) void showNews(message);
            }),
        [navigation],
    );

    useEffect(() => push.onOpen((path) => linkTo(`/app/${path}`)), [linkTo]);
}
