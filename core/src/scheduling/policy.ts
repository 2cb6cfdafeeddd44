import { type IInterval } from '../time/intervals';
import { DAY, HOUR, MINUTE } from '../time/units';

export const APPOINTMENT_TYPES = ['therapy50', 'checkin25'] as const;

export type TAppointmentType = (typeof APPOINTMENT_TYPES)[number];

export const DURATION_MINUTES: Record<TAppointmentType, number> = { therapy50: 50, checkin25: 25 };

export const SLOT_STEP_MINUTES = 15;
export const BOOKING_LEAD = 24 * HOUR;
export const BOOKING_HORIZON = 60 * DAY;
/** Enough calendar days to hold the horizon from any time of day, across a clock change. */
export const MAX_SLOT_DAYS = BOOKING_HORIZON / DAY + 2;
export const MAX_FUTURE_APPOINTMENTS = 4;
export const FREE_CHANGE_NOTICE = 24 * HOUR;

export const PROPOSAL_LEAD = 2 * HOUR;
export const PROPOSAL_CUTOFF = 2 * HOUR;
/** Long enough for an answer given on Friday to be there on Monday. */
export const ANSWER_SHOWN_FOR = 4 * DAY;

export const JOIN_LEAD = 10 * MINUTE;
export const COMPLETION_GRACE = 15 * MINUTE;
export const NO_SHOW_WAIT = 15 * MINUTE;
export const NO_SHOW_WINDOW = 7 * DAY;
export const RATING_WINDOW = 14 * DAY;

export const REMINDER_LEADS = { early: 48 * HOUR, soon: HOUR } as const;

export const MAX_STARS = 5;
export const MAX_NOTE_LENGTH = 1000;

export function sessionAt(start: number, type: TAppointmentType): IInterval {
    return { start, end: start + DURATION_MINUTES[type] * MINUTE };
}
