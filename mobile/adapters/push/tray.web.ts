import type { INotification, IPushService, TPushPermission } from '@/ports/push';

const PERMISSIONS = { granted: 'granted', default: 'undecided', denied: 'denied' } as const;

/** A longer timer would fire at once. */
const LONGEST_TIMER = 2 ** 31 - 1;

const listeners = new Set<(path: string) => void>();
const showing = new Set<Notification>();
let timers: number[] = [];

function permission(): TPushPermission {
    // A phone's browser shows notifications only through a service worker.
    if (!('Notification' in window) || /Android|iPhone|iPad/.test(navigator.userAgent)) return 'unavailable';
    return PERMISSIONS[Notification.permission];
}

function show({ title, body, path }: INotification): void {
    // Every open tab shows the same reminder. The tag makes them one.
    const notification = new Notification(title, { body, tag: `${path} ${body}` });
    showing.add(notification);
    notification.onclose = () => showing.delete(notification);
    notification.onclick = () => {
        window.focus();
        notification.close();
        listeners.forEach((listener) => listener(path));
    };
}

/** A page can notify only while it is open, so its reminders are timers. */
export const tray: Omit<IPushService, 'register' | 'onMessage'> = {
    permission: () => Promise.resolve(permission()),
    async askPermission() {
        await Notification.requestPermission();
    },
    onOpen(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
    },
    show(notification) {
        show(notification);
        return Promise.resolve();
    },
    schedule(reminders) {
        timers.forEach((timer) => clearTimeout(timer));
        timers = reminders
            .filter(({ at }) => at - Date.now() <= LONGEST_TIMER)
            .map((reminder) => window.setTimeout(() => show(reminder), reminder.at - Date.now()));
        return Promise.resolve();
    },
    clear() {
        showing.forEach((notification) => notification.close());
        return tray.schedule([]);
    },
};
