import type { TMessage } from '@leeward/core/messaging/schemas';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useIsOffline } from '@/hooks/useIsOffline';
import { useUser } from '@/hooks/useUser';
import { isAppVisible, onVisibilityChange } from '@/native/visibility';
import { refreshTopic } from '@/services/live/refreshTopic';
import { markThreadRead } from '@/services/messages/messageService';
import { useLockStore } from '@/stores/lockStore';

const RETRIES = 3;

/** A screen stays mounted under another, under the lock and in the background, where no one is reading it. */
export function useIsInView(): boolean {
    const isFocused = useIsFocused();
    const isVisible = useSyncExternalStore(onVisibilityChange, isAppVisible);
    const isLocked = useLockStore((lock) => lock.isLocked);
    return isFocused && isVisible && !isLocked;
}

export function useReadMarks(threadId: string, messages: TMessage[]): void {
    const client = useQueryClient();
    const { role } = useUser();
    const isInView = useIsInView();
    const isOffline = useIsOffline();
    const newestUnread = messages.find(({ author, readAt }) => author !== role && readAt === null)?.sequence;
    const { mutate } = useMutation({
        mutationFn: (sequence: number) => markThreadRead(threadId, sequence),
        onSuccess: () => void refreshTopic(client, 'messages'),
        retry: RETRIES,
    });

    useEffect(() => {
        if (newestUnread && isInView && !isOffline) mutate(newestUnread);
    }, [mutate, newestUnread, isInView, isOffline]);
}
