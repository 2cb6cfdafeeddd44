import type { ICalendarEvent } from './calendarEvent';
import { saveFile } from './saveFile';

export async function offerToCalendar({ title, fetchFile }: ICalendarEvent): Promise<void> {
    await saveFile(`${title}.ics`, 'text/calendar', new TextEncoder().encode(await fetchFile()).buffer);
}
