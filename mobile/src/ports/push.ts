import type { TNewsKind } from '@leeward/core/notifications/news';

export type TPushPermission = 'granted' | 'undecided' | 'denied' | 'unavailable';

/** Something that happened. Like every event, it carries no content. */
export interface IPushMessage {
    kind: TNewsKind;
    id?: string;
}

/** Anyone may glimpse one, so it names no person and no kind of care. */
export interface INotification {
    title: string;
    body: string;
    /** The screen that a tap opens. */
    path: string;
}

export interface IReminder extends INotification {
    /** By the device's own clock. */
    at: number;
}

export interface IPushService {
    permission: () => Promise<TPushPermission>;
    askPermission: () => Promise<void>;
    /** Gives the token by which the server knows this device. */
    register: () => Promise<{ token: string; platform: string }>;
    /** Returns the function that stops listening, as `onOpen` does. */
    onMessage: (listener: (message: IPushMessage) => void) => () => void;
    /** Reports each tap, and the one that started the app. */
    onOpen: (listener: (path: string) => void) => () => void;
    show: (notification: INotification) => Promise<void>;
    /** Replaces all that was scheduled before. */
    schedule: (reminders: readonly IReminder[]) => Promise<void>;
    /** Removes what is scheduled and what is showing. */
    clear: () => Promise<void>;
}
