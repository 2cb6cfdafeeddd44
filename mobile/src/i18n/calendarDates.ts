/** Arithmetic on calendar dates ('2027-01-19'), which belong to no zone. */
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subYears } from 'date-fns/subYears';

const toCalendarDate = (day: Date): string => formatISO(day, { representation: 'date' });

export function addCalendarDays(date: string, days: number): string {
    return toCalendarDate(addDays(parseISO(date), days));
}

export function firstOfMonth(date: string, monthsLater = 0): string {
    return toCalendarDate(addMonths(startOfMonth(parseISO(date)), monthsLater));
}

export function daysBetween(from: string, to: string): number {
    return differenceInCalendarDays(parseISO(to), parseISO(from));
}

export function newYearsDayBefore(date: string, years: number): string {
    return toCalendarDate(startOfYear(subYears(parseISO(date), years)));
}

/** The first and last day of the date's month. */
export function monthRange(date: string): { from: string; to: string } {
    return { from: firstOfMonth(date), to: toCalendarDate(endOfMonth(parseISO(date))) };
}
