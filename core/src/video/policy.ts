import { MINUTE, SECOND } from '../time/units';

export const ROOM_PATH = '/room/';
export const SOCKET_PATH = `${ROOM_PATH}socket`;

/** The server speaks this often and the page answers, so that either can tell a dead line from a quiet one. */
export const BEAT = 5 * SECOND;
export const LONGEST_SILENCE = 3 * BEAT;

/** Someone whose line dropped counts as having left only after this long. */
export const RETURN_GRACE = 10 * MINUTE;

/** A call that has no sound for this long says that it cannot connect. It still keeps trying. */
export const STALLED_AFTER = 30 * SECOND;

/** The microphone's level is a whole number up to this. */
export const LOUDEST = 12;

/** Why someone is out of the room for good. */
export const CLOSURES = ['left', 'ended', 'cancelled', 'moved', 'noShow', 'over', 'replaced', 'refused'] as const;

export type TClosure = (typeof CLOSURES)[number];
