import type { ReactElement } from 'react';

import { useNews } from '@/hooks/notifications/useNews';
import { usePushPermission } from '@/hooks/notifications/usePushPermission';
import { useReminders } from '@/hooks/notifications/useReminders';

function Notifying(): null {
    useNews();
    useReminders();
    return null;
}

/** Draws nothing. It lives inside the navigator, where a tap on a notification can open a screen. */
export function Notifier(): ReactElement | null {
    return usePushPermission() === 'granted' ? <Notifying /> : null;
}
