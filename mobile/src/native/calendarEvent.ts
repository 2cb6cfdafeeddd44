export interface ICalendarEvent {
    title: string;
    start: number;
    end: number;
    /** The same event as an iCalendar file, for a device that has no calendar to open. */
    fetchFile: () => Promise<string>;
}
