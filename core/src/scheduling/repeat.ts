import { BOOKING_HORIZON } from './policy';
import { findSlots, type ISlotRules } from './slots';
import { DAYS_PER_WEEK, weekdayOf } from '../time/units';
import { zoneNamed } from '../time/zone';

const NEAREST_TIMES = 3;

interface IRepeatRequest {
    startAt: number;
    /** The client's: it is their wall-clock time that stays the same across a clock change. */
    timeZone: string;
    /** Starts of the client's coming appointments of this type. */
    booked: readonly number[];
}

interface IRepeatOffer {
    sameTime: number | null;
    nearest: number[];
}

/** The same weekday and time in the first week not yet booked, or else that week's nearest free times. */
export function findRepeat(rules: ISlotRules, { startAt, timeZone, booked }: IRepeatRequest): IRepeatOffer {
    const zone = zoneNamed(timeZone);
    const original = zone.wallTimeAt(startAt);

    for (let day = original.day + DAYS_PER_WEEK; ; day += DAYS_PER_WEEK) {
        const wanted = zone.instantAt(day, original.minute);
        if (wanted > rules.now + BOOKING_HORIZON) return { sameTime: null, nearest: [] };

        const sunday = day - weekdayOf(day);
        const week = { start: zone.instantAt(sunday, 0), end: zone.instantAt(sunday + DAYS_PER_WEEK, 0) };
        if (wanted < rules.now + rules.lead || booked.some((start) => week.start <= start && start < week.end))
            continue;

        const free = findSlots(rules, week).sort((a, b) => Math.abs(a - wanted) - Math.abs(b - wanted));
        if (free[0] === wanted) return { sameTime: wanted, nearest: [] };
        if (free.length > 0) return { sameTime: null, nearest: free.slice(0, NEAREST_TIMES).sort((a, b) => a - b) };
    }
}
