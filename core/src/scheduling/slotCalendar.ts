import { LRUCache } from 'lru-cache';

import { type TSlots } from './schemas';
import { findSlots, type ISlotRules } from './slots';
import { dateToDay, DAY, dayToDate, MINUTE, MINUTES_PER_DAY, toIso } from '../time/units';
import { zoneNamed } from '../time/zone';

interface IDateSpan {
    /** The asking user's. */
    timeZone: string;
    date: string;
    days: number;
}

// A Date for each slot would cost more than finding them all, so each date and each time of day is written once.
const ISO_TIMES = Array.from({ length: MINUTES_PER_DAY }, (_, minute) => toIso(minute * MINUTE).slice(10));
const dates = new LRUCache<number, string>({ max: 512, memoMethod: dayToDate });

function toIsoList(starts: readonly number[]): string[] {
    let midnight = -Infinity;
    let date = '';
    return starts.map((start) => {
        if (start >= midnight + DAY) {
            midnight = start - (start % DAY);
            date = dates.memo(midnight / DAY);
        }
        return date + (ISO_TIMES[(start - midnight) / MINUTE] ?? '');
    });
}

/** The slots on some days of the asking user's calendar. A slot belongs to the day on which it starts. */
export function slotCalendar(rules: ISlotRules, { timeZone, date, days }: IDateSpan, exceptStart?: number): TSlots {
    const zone = zoneNamed(timeZone);
    const firstDay = dateToDay(date);
    const span = { start: zone.instantAt(firstDay, 0), end: zone.instantAt(firstDay + days, 0) };
    const starts = findSlots(rules, span).filter((start) => start !== exceptStart);

    let counted = 0;
    const counts = Array.from({ length: days }, (_, index) => {
        const dayEnd = zone.instantAt(firstDay + index + 1, 0);
        const before = counted;
        while ((starts[counted] ?? Infinity) < dayEnd) counted++;
        return { date: dates.memo(firstDay + index), count: counted - before };
    });
    return { timeZone, slots: toIsoList(starts), days: counts };
}
