/** Arithmetic on calendar dates ('2027-01-19'), which belong to no zone. */
import { addDays } from 'date-fns/addDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';

const toCalendarDate = (day: Date): string => formatISO(day, { representation: 'date' });

export function addCalendarDays(date: string, days: number): string {
    return toCalendarDate(addDays(parseISO(date), days));
}

/** The first and last day of the date's month. */
export function monthRange(date: string): { from: string; to: string } {
    const day = parseISO(date);
    return { from: toCalendarDate(startOfMonth(day)), to: toCalendarDate(endOfMonth(day)) };
}
