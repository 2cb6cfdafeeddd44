import { MAX_FUTURE_APPOINTMENTS, sessionAt } from '@leeward/core/scheduling/policy';
import type { TAppointment } from '@leeward/core/scheduling/schemas';
import { isOpen } from '@leeward/core/scheduling/states';

/** Those still to come, and one that is under way. */
export function comingOf(appointments: readonly TAppointment[], now: number): TAppointment[] {
    return appointments.filter((each) => isOpen(each) && now <= sessionAt(Date.parse(each.startAt), each.type).end);
}

export function isAtCap(appointments: readonly TAppointment[], now: number): boolean {
    const future = appointments.filter((each) => isOpen(each) && now < Date.parse(each.startAt));
    return future.length >= MAX_FUTURE_APPOINTMENTS;
}
