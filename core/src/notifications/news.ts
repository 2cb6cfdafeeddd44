import { type TNoticeTopic } from '../accounts/schemas';

export interface INewsRule {
    /** The screen that a tap opens, with `:id` for the event's id. */
    path: string;
    /** The switch that silences it. Without one it is always shown. */
    topic?: TNoticeTopic;
}

const APPOINTMENT = { path: 'appointments/:id' };

/** Everything that the server can have a phone announce. The app words each kind under `notifications.news`. */
export const NEWS = {
    flag: { path: 'clients/:id' },
    booked: APPOINTMENT,
    moved: APPOINTMENT,
    cancelled: APPOINTMENT,
    proposed: APPOINTMENT,
    kept: APPOINTMENT,
    earlier: APPOINTMENT,
    waiting: APPOINTMENT,
    message: { path: 'messages/:id', topic: 'messages' },
} satisfies Record<string, INewsRule>;

export type TNewsKind = keyof typeof NEWS;

/** A newer server may know kinds that an installed app does not. */
export function isNewsKind(kind: string | undefined): kind is TNewsKind {
    return kind !== undefined && Object.hasOwn(NEWS, kind);
}
