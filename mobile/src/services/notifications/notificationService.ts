import { type INewsRule, NEWS } from '@leeward/core/notifications/news';

import { i18n } from '@/i18n';
import type { IPushMessage } from '@/ports/push';
import { callApi } from '@/services/http/callApi';
import { useSessionStore } from '@/stores/sessionStore';
import { push } from '@ports/push';

export async function registerDevice(): Promise<void> {
    await callApi('savePushToken', { body: await push.register() });
}

export async function showNews({ kind, id = '' }: IPushMessage): Promise<void> {
    const { path, topic }: INewsRule = NEWS[kind];
    const { user } = useSessionStore.getState();
    if (!user || (topic && !user.notifications[topic])) return;
    await push.show({
        title: i18n.t('common.appName'),
        body: i18n.t(`notifications.news.${kind}`),
        path: path.replace(':id', id),
    });
}

/** However a sign-in ends, it leaves no notification behind. Returns the function that stops watching. */
export function clearAtSignOut(): () => void {
    return useSessionStore.subscribe(({ user }) => {
        if (!user) void push.clear();
    });
}
