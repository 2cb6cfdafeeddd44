import { type IWorkingHours } from '../scheduling/slots';
import { dayToDate, weekdayOf } from '../time/units';
import { zoneNamed } from '../time/zone';

/** Any day without hours counts, a free weekday as much as a date that was marked. The day is the provider's own. */
export function isDayOff({ hours, timeZone }: IWorkingHours, instant: number): boolean {
    const { day } = zoneNamed(timeZone).wallTimeAt(instant);
    const exception = hours.exceptions.find(({ date }) => date === dayToDate(day));
    if (exception) return exception.unavailable || !exception.blocks?.length;
    return !hours.blocks.some(({ weekday }) => weekday === weekdayOf(day));
}
