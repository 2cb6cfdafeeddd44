import { DAY, HOUR, MINUTE, SECOND } from '../time/units';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME = 10 * MINUTE;
export const MAX_WRONG_CODES = 5;
export const MAX_CODES_PER_WINDOW = 10;
export const CODE_WINDOW = HOUR;

/** How long the app waits before it offers another code. */
export const RESEND_PAUSE = 30 * SECOND;

export const ACCESS_TOKEN_LIFETIME = 15 * MINUTE;
export const REFRESH_TOKEN_LIFETIME = 30 * DAY;

/** How long an app with the lock stays open without a touch. */
export const IDLE_LIMIT = 15 * MINUTE;

/** How long a client can leave it, to fetch a photo or a code, and find it still open. */
export const AWAY_LIMIT = 30 * SECOND;

/** How long wrong tries count against an address: 15 minutes, doubling each time that they clear, up to a day. */
export function wrongCodeMemory(timesCleared: number): number {
    return Math.min(15 * MINUTE * 2 ** timesCleared, DAY);
}
