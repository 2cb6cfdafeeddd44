import { BOOKING_LEAD, DURATION_MINUTES } from '@leeward/core/scheduling/policy';
import { type TAppointment, type TProposal } from '@leeward/core/scheduling/schemas';
import { toIso } from '@leeward/core/time/units';

import { personOf } from '@/accounts/names';
import { type IContext } from '@/platform/context';
import { type TProposalRow } from '@/scheduling/tables';

import { type IAppointmentRecord } from './records';

export function presentProposal({
    id,
    appointmentId,
    status,
    proposedStartAt,
    expiresAt,
    createdAt,
}: TProposalRow): TProposal {
    return {
        id,
        appointmentId,
        status,
        proposedStartAt: toIso(proposedStartAt),
        expiresAt: toIso(expiresAt),
        createdAt: toIso(createdAt),
    };
}

export function presentAppointment(
    context: IContext,
    appointment: IAppointmentRecord,
    client = personOf(context, appointment.client),
): TAppointment {
    const { clientId, providerId, proposal, earlierAlert } = appointment;
    const offered = earlierAlert?.offeredStartAt;
    return {
        id: appointment.id,
        clientId,
        providerId,
        client,
        provider: { id: providerId, displayName: appointment.providerName, credentials: appointment.credentials },
        type: appointment.type,
        startAt: toIso(appointment.startAt),
        durationMin: DURATION_MINUTES[appointment.type],
        status: appointment.status,
        videoChannel: appointment.videoChannel,
        copayCents: appointment.copayCents,
        paymentId: appointment.paymentId,
        cancelledAt: toIso(appointment.cancelledAt),
        completedAt: toIso(appointment.completedAt),
        completedBy: appointment.completedBy,
        clientJoined: appointment.clientJoined,
        providerJoined: appointment.providerJoined,
        isRated: appointment.isRated,
        proposal: proposal && presentProposal(proposal),
        earlierAlert: earlierAlert && {
            startAt: offered && offered >= context.clock.now() + BOOKING_LEAD ? toIso(offered) : null,
        },
    };
}

/** Opens each client's name once, however many of the appointments are theirs. */
export function presentAppointments(context: IContext, appointments: IAppointmentRecord[]): TAppointment[] {
    const clients = new Map<string, TAppointment['client']>();
    return appointments.map((appointment) => {
        const shown = presentAppointment(context, appointment, clients.get(appointment.clientId));
        clients.set(shown.clientId, shown.client);
        return shown;
    });
}
