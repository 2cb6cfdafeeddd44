/** Changes to a provider's hours. Each touches only the days that it names, so changes to other days never collide. */

import { type TBlock, type THours } from './hours';
import { mergeIntervals } from '../time/intervals';
import { dateToDay, dayToDate, MINUTES_PER_DAY } from '../time/units';

export const MAX_RANGE_DAYS = 366;

const OFFICE_DAY: TBlock = { startMinute: 9 * 60, endMinute: 17 * 60 };
const BREAK_MINUTES = 60;
const SHIFT_MINUTES = 4 * 60;

interface IWeekdayHours {
    weekdays: number[];
    blocks: TBlock[];
}

/** Dates that differ from the weekly hours, both ends included. With no blocks they are days off. */
export interface IDateHours {
    from: string;
    to: string;
    blocks: TBlock[];
}

export type THoursEdit = (hours: THours) => THours;

type TDates = Pick<IDateHours, 'from' | 'to'>;

function merged(blocks: readonly TBlock[]): TBlock[] {
    const intervals = blocks.map(({ startMinute, endMinute }) => ({ start: startMinute, end: endMinute }));
    return mergeIntervals(intervals).map(({ start, end }) => ({ startMinute: start, endMinute: end }));
}

export function dayCount({ from, to }: TDates): number {
    return dateToDay(to) - dateToDay(from) + 1;
}

export function weekdayBlocks({ blocks }: THours, weekday: number): TBlock[] {
    return merged(blocks.filter((block) => block.weekday === weekday));
}

/** Adds a block to start editing from: after a break if the day has room, or else office hours. */
export function withNextBlock(blocks: readonly TBlock[]): TBlock[] {
    const startMinute = Math.max(...blocks.map(({ endMinute }) => endMinute)) + BREAK_MINUTES;
    const endMinute = Math.min(startMinute + SHIFT_MINUTES, MINUTES_PER_DAY);
    return [...blocks, blocks.length > 0 && startMinute < endMinute ? { startMinute, endMinute } : OFFICE_DAY];
}

export function withWeekdays(hours: THours, { weekdays, blocks }: IWeekdayHours): THours {
    const kept = hours.blocks.filter(({ weekday }) => !weekdays.includes(weekday));
    const added = weekdays.flatMap((weekday) => merged(blocks).map((block) => ({ weekday, ...block })));
    return { blocks: [...kept, ...added], exceptions: hours.exceptions };
}

export function withoutDates({ blocks, exceptions }: THours, { from, to }: TDates): THours {
    return { blocks, exceptions: exceptions.filter(({ date }) => date < from || date > to) };
}

export function withoutPastDates({ blocks, exceptions }: THours, today: string): THours {
    return { blocks, exceptions: exceptions.filter(({ date }) => date >= today) };
}

export function withDates(hours: THours, dates: IDateHours): THours {
    const { blocks, exceptions } = withoutDates(hours, dates);
    const instead =
        dates.blocks.length > 0 ? { unavailable: false, blocks: merged(dates.blocks) } : { unavailable: true };
    const added = Array.from({ length: dayCount(dates) }, (_, offset) => ({
        date: dayToDate(dateToDay(dates.from) + offset),
        ...instead,
    }));
    return { blocks, exceptions: [...exceptions, ...added] };
}

/** The exceptions in order, with each run of like days as one range. */
export function dateRanges({ exceptions }: THours): IDateHours[] {
    const ranges: IDateHours[] = [];
    for (const exception of [...exceptions].sort((a, b) => dateToDay(a.date) - dateToDay(b.date))) {
        const { date } = exception;
        const blocks = exception.unavailable ? [] : merged(exception.blocks ?? []);
        const last = ranges.at(-1);
        const isNextDay = last && dateToDay(last.to) + 1 === dateToDay(date);
        if (isNextDay && JSON.stringify(last.blocks) === JSON.stringify(blocks)) last.to = date;
        else ranges.push({ from: date, to: date, blocks });
    }
    return ranges;
}
