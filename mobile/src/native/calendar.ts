// The newer API reaches this sheet only through a calendar, which takes a permission. This one needs none.
import { createEventInCalendarAsync } from 'expo-calendar/legacy';

import type { ICalendarEvent } from './calendarEvent';

/** Opens the phone's own new-event sheet, filled in. The user saves it there, or not. */
export async function offerToCalendar({ title, start, end }: ICalendarEvent): Promise<void> {
    await createEventInCalendarAsync({ title, startDate: new Date(start), endDate: new Date(end) });
}
