/** Who is in an appointment's room, and who may be. It is all read from the database, so any server can answer. */

import { type TRole } from '@leeward/core/accounts/schemas';
import { can } from '@leeward/core/scheduling/states';
import { SECOND } from '@leeward/core/time/units';
import { RETURN_GRACE, type TClosure } from '@leeward/core/video/policy';

import { type IContext } from '@/platform/context';
import { type IAppointmentRecord } from '@/scheduling/appointments/records';

import { findSeats, type TSeat } from './seats';

/** An open line marks its seat this often. The marks stop, and nothing else changes, when its server crashes. */
export const SEEN_EVERY = 20 * SECOND;

export interface IRoom {
    appointment: IAppointmentRecord;
    seats: TSeat[];
    now: number;
}

export async function readRoom(context: IContext, appointment: IAppointmentRecord): Promise<IRoom> {
    return { appointment, seats: await findSeats(context, appointment.id), now: context.clock.now() };
}

/** Why whoever has this seat must go, or null if they may stay. */
export function closureFor({ appointment, now }: IRoom, seat: TSeat): TClosure | null {
    if (seat.signedOutAt !== null) return 'refused';
    if (appointment.endedAt !== null) return 'ended';
    if (appointment.cancelledAt !== null) return 'cancelled';
    if (appointment.status === 'no_show') return 'noShow';
    if (appointment.revision !== seat.revision) return 'moved';

    const canStillMeet =
        (appointment.clientJoined && appointment.providerJoined) || can('join', appointment, seat.role, now);
    return seat.vacated ?? (canStillMeet ? null : 'over');
}

function occupants(room: IRoom): TSeat[] {
    return room.seats.filter((seat) => seat.pageId !== null && closureFor(room, seat) === null);
}

export function otherThan(role: TRole, room: IRoom): TSeat | undefined {
    return occupants(room).find((seat) => seat.role !== role);
}

export function isOtherPresent(role: TRole, room: IRoom): boolean {
    const other = otherThan(role, room);
    return !!other?.lineId && room.now - other.seenAt <= 3 * SEEN_EVERY;
}

export function isInProgress(room: IRoom): boolean {
    const { clientJoined, providerJoined } = room.appointment;
    return clientJoined && providerJoined && occupants(room).some(({ seenAt }) => room.now - seenAt <= RETURN_GRACE);
}

/** Why whoever has this seat cannot come in, or back in. After the Join window, only a call in progress lets them. */
export function closureAtDoor(room: IRoom, seat: TSeat): TClosure | null {
    const isOpen = can('join', room.appointment, seat.role, room.now) || isInProgress(room);
    return closureFor(room, seat) ?? (isOpen ? null : 'over');
}
