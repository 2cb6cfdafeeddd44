import { type TAppointment } from '@leeward/core/scheduling/schemas';

import { type Clinic, type IPerson } from './clinic';

/** A New York time in January 2027, whose 7th and 14th are Thursdays. */
export function jan(day: number, time: string): string {
    return new Date(`2027-01-${String(day).padStart(2, '0')}T${time}-05:00`).toISOString();
}

/** Maya, who works weekdays from 9 to 5, and her client Sam. */
export async function openPractice(clinic: Clinic): Promise<{ maya: IPerson; sam: IPerson }> {
    const maya = await clinic.addProvider();
    const blocks = [1, 2, 3, 4, 5].map((weekday) => ({ weekday, startMinute: 540, endMinute: 1020 }));
    await clinic.callAs(maya, 'setAvailability', { body: { blocks, exceptions: [] } });
    return { maya, sam: await clinic.addClient(maya) };
}

export function addClientNamed(clinic: Clinic, provider: IPerson, displayName: string): Promise<IPerson> {
    return clinic.control('post', 'users', { role: 'client', providerId: provider.id, displayName });
}

export function bookAndPay(clinic: Clinic, client: IPerson, startAt: string): Promise<TAppointment> {
    return clinic.callAs(client, 'bookAppointment', { body: { type: 'therapy50', startAt } });
}

/** The provider joins a session at 9:00 on the 7th, and the clock moves on until it is completed. */
export async function holdSession(clinic: Clinic, provider: IPerson, client: IPerson): Promise<void> {
    const { id } = await clinic.addAppointment(client, jan(7, '09:00'));
    await clinic.callAs(provider, 'joinSession', { params: { id } });
    await clinic.setClock(jan(7, '10:10'));
}
