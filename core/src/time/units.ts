/** Rules work on integers: an instant is milliseconds since 1970, and a day is whole days since then. */

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const MINUTES_PER_DAY = DAY / MINUTE;
export const DAYS_PER_WEEK = 7;

const WEEKDAY_OF_DAY_ZERO = 4;

export function toIso(instant: number): string;
export function toIso(instant: number | null): string | null;
export function toIso(instant: number | null): string | null {
    return instant === null ? null : new Date(instant).toISOString();
}

export function dateToDay(date: string): number {
    return Date.parse(date) / DAY;
}

export function dayToDate(day: number): string {
    return toIso(day * DAY).slice(0, 10);
}

/** 0 is Sunday. */
export function weekdayOf(day: number): number {
    return (day + WEEKDAY_OF_DAY_ZERO) % DAYS_PER_WEEK;
}
