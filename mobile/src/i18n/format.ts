import { localeOf, type TLanguage } from '@leeward/core/text/languages';
import { MINUTE } from '@leeward/core/time/units';
import { addMinutes } from 'date-fns/addMinutes';
import type { TFunction } from 'i18next';

import { addCalendarDays, daysBetween } from './calendarDates';
import { formatCountdown, formatTimer } from './durations';
import { formatDate, formatMoney, isCalendarDate, knowsZone, type TDateStyle, type TWhen } from './intl';

type TLength = 'short' | 'long';
type TDateFormat = (when: TWhen) => string;

export interface IFormat {
    timeZone: string;
    /** "2:00 PM" */
    time: TDateFormat;
    /** "2:00 – 2:50 PM" */
    timeRange: (start: TWhen, durationMin: number) => string;
    /** A wall-clock time, from minutes after midnight. */
    clockTime: (minuteOfDay: number) => string;
    /** "Tue, Jan 19" */
    shortDay: TDateFormat;
    /** "Tuesday, January 19" */
    longDay: TDateFormat;
    /** "Jan 19" */
    monthDay: TDateFormat;
    /** "January 19, 2027" */
    fullDate: TDateFormat;
    /** "Tue, Jan 19", but "martes, 19 de enero" */
    dayInSentence: TDateFormat;
    /** "Tue, Jan 19 at 2:00 PM" */
    dayAndTime: TDateFormat;
    /** "Today", "Tomorrow", "Yesterday", or else the day. */
    relativeDay: (when: TWhen, now: TWhen, length?: TLength) => string;
    /** "Today, 8:05 AM" */
    relativeDayAndTime: (when: TWhen, now: TWhen) => string;
    /** On the calendar: Friday morning is two days from Wednesday night. */
    daysFrom: (start: TWhen, end: TWhen) => number;
    weekday: (when: TWhen, length?: TLength) => string;
    /** 0 is Sunday. */
    weekdayName: (weekday: number, length?: TLength) => string;
    dayOfMonth: TDateFormat;
    shortMonth: TDateFormat;
    /** "January 2027" */
    monthTitle: TDateFormat;
    /** The calendar date on which an instant falls: '2027-01-19'. */
    dateOf: TDateFormat;
    yearOf: (when: TWhen) => number;
    /** 0 to 23. */
    hourOf: (when: TWhen) => number;
    /** "Eastern Time (EST)", or "Europe/Kyiv" for one that the device does not know. */
    zoneName: (when: TWhen, zone?: string) => string;
    zoneAbbreviation: TDateFormat;
    /** "$25", but "$25.50" */
    money: (cents: number) => string;
    /** "$25.00" */
    exactMoney: (cents: number) => string;
    countdown: (duration: number) => string;
    timer: (duration: number) => string;
}

const A_SUNDAY = '2023-01-01';
const NEARBY_DAYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;
/** Shortened in a Spanish sentence, Tuesday reads as the sea: "el mar". */
const DAY_IN_SENTENCE = { en: 'shortDay', es: 'longDay' } as const;
const SEASON = / (Standard|Daylight|Summer|estándar|de verano)/;

/** For a date that opens a heading: Spanish writes its days and months in lower case. */
export const capitalized = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** "2:00 – 2:50 PM": a period that both times share is said once. */
export const joinTimes = (from: string, to: string): string => `${from.replace(to.replace(/^[\d:]+/, ''), '')} – ${to}`;

/** A calendar date stands for an instant after any clock change of that night. */
const duringDay = (when: TWhen): TWhen => (isCalendarDate(when) ? `${when}T14:00:00Z` : when);

export function createFormat(language: TLanguage, timeZone: string, t: TFunction): IFormat {
    const locale = localeOf(language);
    const styled =
        (style: TDateStyle): TDateFormat =>
        (when) =>
            formatDate(when, style, locale, timeZone);
    // A line never breaks inside a time.
    const time: TDateFormat = (when) => styled('time')(when).replaceAll(' ', '\u00a0');
    const dayInSentence = styled(DAY_IN_SENTENCE[language]);
    const weekday: IFormat['weekday'] = (when, length = 'long') => styled(`${length}Weekday`)(when);

    const dateOf: TDateFormat = (when) =>
        formatDate(when, 'digits', 'en-US', timeZone).replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2');

    const daysFrom: IFormat['daysFrom'] = (start, end) => daysBetween(dateOf(start), dateOf(end));
    const relativeDay: IFormat['relativeDay'] = (when, now, length = 'short') => {
        const name = NEARBY_DAYS[daysFrom(now, when) + 1];
        return name ? t(name) : capitalized(styled(`${length}Day`)(when));
    };
    // Intl names a zone only beside some part of the date, so the year is asked for and cut off.
    const zoneText = (when: TWhen, length: TLength, zone: string): string =>
        formatDate(duringDay(when), `${length}Zone`, locale, zone).replace(/^\d{4},? /, '');

    return {
        timeZone,
        time,
        timeRange: (start, durationMin) => joinTimes(time(start), time(addMinutes(start, durationMin).getTime())),
        clockTime: (minuteOfDay) => formatDate(minuteOfDay * MINUTE, 'time', locale, 'UTC'),
        shortDay: styled('shortDay'),
        longDay: styled('longDay'),
        monthDay: styled('monthDay'),
        fullDate: styled('fullDate'),
        dayInSentence,
        dayAndTime(when) {
            const parts = { day: dayInSentence(when), time: time(when) };
            return t(parts.time.startsWith('1:') ? 'app.dayAtOne' : 'app.dayAtTime', parts);
        },
        relativeDay,
        relativeDayAndTime: (when, now) => `${relativeDay(when, now)}, ${time(when)}`,
        daysFrom,
        weekday,
        weekdayName: (index, length) => weekday(addCalendarDays(A_SUNDAY, index), length),
        dayOfMonth: styled('dayOfMonth'),
        shortMonth: styled('shortMonth'),
        monthTitle: (when) => capitalized(styled('monthTitle')(when)),
        dateOf,
        yearOf: (when) => parseInt(dateOf(when), 10),
        // Some engines call midnight 24.
        hourOf: (when) => parseInt(formatDate(when, 'hour', 'en-US', timeZone), 10) % 24,
        zoneName: (when, zone = timeZone) =>
            knowsZone(zone)
                ? `${zoneText(when, 'long', zone).replace(SEASON, '')} (${zoneText(when, 'short', zone)})`
                : zone,
        zoneAbbreviation: (when) => zoneText(when, 'short', timeZone),
        money: (cents) => formatMoney(cents, cents % 100 === 0 ? 0 : 2, locale),
        exactMoney: (cents) => formatMoney(cents, 2, locale),
        countdown: (duration) => formatCountdown(duration, t),
        timer: formatTimer,
    };
}
