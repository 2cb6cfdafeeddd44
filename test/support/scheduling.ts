import { type TRole } from '@leeward/core/accounts/schemas';
import { type THours } from '@leeward/core/scheduling/hours';
import { type TAppointment } from '@leeward/core/scheduling/schemas';
import { inTransaction } from '@leeward/server/platform/transaction';
import { lockAndCatchUp } from '@leeward/server/scheduling/lifecycle/catchUp';
import { recordJoin } from '@leeward/server/scheduling/sessions/recordJoin';

import { type TestClinic, type TPerson } from './TestClinic';

export { default as SLOT_CASES } from '../../core/src/scheduling/slot-cases.json' with { type: 'json' };

/** Weekdays, 9:00 to 17:00. */
export const OFFICE_HOURS: THours = {
    blocks: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, startMinute: 540, endMinute: 1020 })),
    exceptions: [],
};

/** A New York time in February 2027, whose 1st and 8th are Mondays. */
export function feb(day: number, time = '09:00'): string {
    return new Date(`2027-02-${String(day).padStart(2, '0')}T${time}-05:00`).toISOString();
}

export function book(client: TPerson, startAt: string, key?: string): Promise<TAppointment> {
    return client.bookAppointment({ body: { type: 'therapy50', startAt }, key });
}

interface IPractice {
    provider: TPerson;
    client: TPerson;
}

export async function practice(clinic: TestClinic, hours = OFFICE_HOURS): Promise<IPractice> {
    const provider = await clinic.provider({ hours });
    return { provider, client: await clinic.client(provider) };
}

/** A practice with one paid session, on Monday the 8th at 9:00. */
export async function bookedPractice(
    clinic: TestClinic,
): Promise<IPractice & { appointment: TAppointment; params: { id: string } }> {
    const people = await practice(clinic);
    const appointment = await book(people.client, feb(8));
    return { ...people, appointment, params: { id: appointment.id } };
}

export async function slotsOn(client: TPerson, day: number): Promise<string[]> {
    return (await client.listSlots({ query: { type: 'therapy50', date: feb(day).slice(0, 10) } })).slots;
}

export function join({ context }: TestClinic, appointment: TAppointment, role: TRole): Promise<void> {
    return inTransaction(context, async (tx) => recordJoin(tx, await lockAndCatchUp(tx, appointment), role));
}
