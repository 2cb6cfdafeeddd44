import type { ICalendarEvent } from './calendarEvent';

export async function offerToCalendar({ title, fetchFile }: ICalendarEvent): Promise<void> {
    const link = document.createElement('a');
    link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(await fetchFile())}`;
    link.download = `${title}.ics`;
    link.click();
}
