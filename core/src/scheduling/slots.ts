/** The slot engine. Time zones are touched once per block edge; everything after that is integer arithmetic. */

import { type THours } from './hours';
import { BOOKING_HORIZON, DURATION_MINUTES, sessionAt, SLOT_STEP_MINUTES, type TAppointmentType } from './policy';
import { contains, type IInterval, mergeIntervals, overlaps } from '../time/intervals';
import { dateToDay, DAY, MINUTE, weekdayOf } from '../time/units';
import { zoneNamed } from '../time/zone';

export interface IWorkingHours {
    hours: THours;
    /** The provider's. */
    timeZone: string;
}

export interface ISlotRules extends IWorkingHours {
    /** Time that the provider or the client has already given away. */
    busy: readonly IInterval[];
    type: TAppointmentType;
    now: number;
    /** The least notice that a start needs. */
    lead: number;
}

type TSlotObstacle = 'slot_too_soon' | 'slot_too_far' | 'slot_not_offered' | 'slot_taken';

const STEP = SLOT_STEP_MINUTES * MINUTE;

/** The provider's working time around `range`, as merged intervals in order. */
function workingTime({ hours, timeZone }: IWorkingHours, range: IInterval): IInterval[] {
    const zone = zoneNamed(timeZone);
    const exceptions = new Map(
        hours.exceptions.map(({ date, unavailable, blocks = [] }) => [dateToDay(date), unavailable ? [] : blocks]),
    );
    const intervals: IInterval[] = [];
    // The provider's date is never more than a day from UTC's.
    for (let day = Math.floor(range.start / DAY) - 1; day <= range.end / DAY + 1; day++) {
        for (const block of exceptions.get(day) ?? hours.blocks.filter(({ weekday }) => weekday === weekdayOf(day))) {
            const start = zone.instantAt(day, block.startMinute);
            const end = zone.instantAt(day, block.endMinute);
            if (start < end) intervals.push({ start, end });
        }
    }
    return mergeIntervals(intervals);
}

/** Every start inside `range` that the rules allow, ascending. */
export function findSlots(rules: ISlotRules, range: IInterval): number[] {
    const first = Math.max(range.start, rules.now + rules.lead);
    const last = Math.min(range.end - 1, rules.now + BOOKING_HORIZON);
    const length = DURATION_MINUTES[rules.type] * MINUTE;
    const busy = mergeIntervals(rules.busy);
    const slots: number[] = [];

    let nextBusy = 0;
    for (const block of workingTime(rules, { start: first, end: last + length })) {
        const stepsSkipped = Math.max(0, Math.ceil((first - block.start) / STEP));
        const lastInBlock = Math.min(last, block.end - length);
        for (let start = block.start + stepsSkipped * STEP; start <= lastInBlock; start += STEP) {
            while ((busy[nextBusy]?.end ?? Infinity) <= start) nextBusy++;
            if (start + length <= (busy[nextBusy]?.start ?? Infinity)) slots.push(start);
        }
    }
    return slots;
}

/** Why `start` is not a slot, or null if it is. The engine itself decides, so offers and bookings cannot disagree. */
export function slotObstacle(rules: ISlotRules, start: number): TSlotObstacle | null {
    if (findSlots(rules, { start, end: start + 1 }).length > 0) return null;
    if (start < rules.now + rules.lead) return 'slot_too_soon';
    if (start > rules.now + BOOKING_HORIZON) return 'slot_too_far';
    const session = sessionAt(start, rules.type);
    return rules.busy.some((taken) => overlaps(taken, session)) ? 'slot_taken' : 'slot_not_offered';
}

/** The stretch of hours that `now` is in, or else the next one within the booking horizon. */
export function nextWorkingTime(workingHours: IWorkingHours, now: number): IInterval | undefined {
    return workingTime(workingHours, { start: now, end: now + BOOKING_HORIZON }).find(({ end }) => now < end);
}

export function isWithinHours(workingHours: IWorkingHours, session: IInterval): boolean {
    return workingTime(workingHours, session).some((block) => contains(block, session));
}
