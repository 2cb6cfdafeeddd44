/** Making an Intl formatter is slow, so each is made once. Hermes has `format`, but no ranges or generic zone names. */

import { timeZone as zoneSchema } from '@leeward/core/api/fields';

/** An instant, as ISO text or milliseconds, or a calendar date such as '2027-01-19'. */
export type TWhen = string | number;

const STYLES = {
    time: { hour: 'numeric', minute: '2-digit' },
    hour: { hour: 'numeric', hour12: false },
    digits: { year: 'numeric', month: '2-digit', day: '2-digit' },
    shortDay: { weekday: 'short', month: 'short', day: 'numeric' },
    longDay: { weekday: 'long', month: 'long', day: 'numeric' },
    monthDay: { month: 'short', day: 'numeric' },
    fullDate: { year: 'numeric', month: 'long', day: 'numeric' },
    shortWeekday: { weekday: 'short' },
    longWeekday: { weekday: 'long' },
    dayOfMonth: { day: 'numeric' },
    shortMonth: { month: 'short' },
    monthTitle: { year: 'numeric', month: 'long' },
    shortZone: { year: 'numeric', timeZoneName: 'short' },
    longZone: { year: 'numeric', timeZoneName: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type TDateStyle = keyof typeof STYLES;

const dateFormats = new Map<string, Intl.DateTimeFormat>();
const knownZones = new Map<string, boolean>();
const moneyFormats = new Map<string, Intl.NumberFormat>();

function cached<TFormat>(cache: Map<string, TFormat>, key: string, make: () => TFormat): TFormat {
    const format = cache.get(key) ?? make();
    cache.set(key, format);
    return format;
}

/** An old phone lacks the zones that were added or renamed since it was last updated. */
export function knowsZone(zone: string): boolean {
    return cached(knownZones, zone, () => zoneSchema.safeParse(zone).success);
}

export function isCalendarDate(when: TWhen): boolean {
    return typeof when === 'string' && !when.includes('T');
}

export function formatDate(when: TWhen, style: TDateStyle, locale: string, zone: string): string {
    // A calendar date is read as midnight UTC, and is the same day everywhere.
    const timeZone = isCalendarDate(when) ? 'UTC' : zone;
    const make = (): Intl.DateTimeFormat => new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone });
    // Engines differ in which kind of space they put before "PM".
    return cached(dateFormats, `${locale} ${timeZone} ${style}`, make).format(new Date(when)).replace(/\s/g, ' ');
}

export function formatMoney(cents: number, decimals: 0 | 2, locale: string): string {
    const make = (): Intl.NumberFormat =>
        new Intl.NumberFormat(locale, { style: 'currency', currency: 'USD', minimumFractionDigits: decimals });
    return cached(moneyFormats, `${locale} ${decimals}`, make).format(cents / 100);
}
