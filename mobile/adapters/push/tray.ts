import * as Notifications from 'expo-notifications';

import { i18n } from '@/i18n';
import { withLock } from '@/native/locks';
import type { INotification, IPushService, TPushPermission } from '@/ports/push';

const channelId = 'updates';

/** One change at a time, so that a sign-out is never overtaken by reminders that were still being written. */
const inTurn = (change: () => Promise<void>): Promise<void> => withLock('notifications', change);

// News arrives only while the app is in view, where the phone would otherwise show nothing.
Notifications.setNotificationHandler({
    handleNotification: () =>
        Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

/** Android shows nothing, and does not ask for permission, until the app has a channel. */
async function openChannel(): Promise<void> {
    await Notifications.setNotificationChannelAsync(channelId, {
        name: i18n.t('notifications.channel'),
        importance: Notifications.AndroidImportance.HIGH,
        lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
    });
}

async function permission(): Promise<TPushPermission> {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undecided' : 'denied';
}

async function post(
    { title, body, path }: INotification,
    trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
    await Notifications.scheduleNotificationAsync({ content: { title, body, sound: true, data: { path } }, trigger });
}

export const tray: Omit<IPushService, 'register' | 'onMessage'> = {
    permission,
    async askPermission() {
        await openChannel();
        await Notifications.requestPermissionsAsync();
    },
    onOpen(listener) {
        const open = (response: Notifications.NotificationResponse | null): void => {
            const path = response?.notification.request.content.data?.path;
            Notifications.clearLastNotificationResponse();
            if (typeof path === 'string') listener(path);
        };
        open(Notifications.getLastNotificationResponse());
        const subscription = Notifications.addNotificationResponseReceivedListener(open);
        return () => subscription.remove();
    },
    show: (notification) =>
        inTurn(async () => {
            await openChannel();
            await post(notification, { channelId });
        }),
    schedule: (reminders) =>
        inTurn(async () => {
            await Promise.all([openChannel(), Notifications.cancelAllScheduledNotificationsAsync()]);
            const type = Notifications.SchedulableTriggerInputTypes.DATE;
            await Promise.all(reminders.map((reminder) => post(reminder, { type, date: reminder.at, channelId })));
        }),
    clear: () =>
        inTurn(async () => {
            await Notifications.cancelAllScheduledNotificationsAsync();
            await Notifications.dismissAllNotificationsAsync();
        }),
};
