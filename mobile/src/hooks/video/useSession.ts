import { joinOpensAt } from '@leeward/core/scheduling/deadlines';
import type { TAppointment } from '@leeward/core/scheduling/schemas';
import { isOpen } from '@leeward/core/scheduling/states';
import { HOUR } from '@leeward/core/time/units';
import type { IPass } from '@leeward/core/video/bridge';
import { useQuery } from '@tanstack/react-query';

import { useAppointmentClock } from '@/hooks/appointments/useAppointmentClock';
import { useKeepAppointment } from '@/hooks/appointments/useAppointments';
import { type IApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { endSession, fetchCall, joinSession } from '@/services/videoService';

const LONGEST_CALL = 6 * HOUR;

interface IDoor {
    now: number;
    canJoin: boolean;
    /** While Join is still to open. */
    opensAt: number | undefined;
    isOtherPresent: boolean;
}

/** Spares the server a question about every other appointment. */
export function mayHaveCall(appointment: TAppointment, now: number): boolean {
    const { clientJoined, providerJoined, completedBy, startAt } = appointment;
    const isUnended = isOpen(appointment) || completedBy === 'system';
    return (clientJoined || providerJoined) && isUnended && now < Date.parse(startAt) + LONGEST_CALL;
}

/** Whether the signed-in user can go into a session now, and who is there. */
export function useDoor(appointment: TAppointment): IDoor {
    const { now, can } = useAppointmentClock(appointment);
    const enabled = mayHaveCall(appointment, now);
    const { data } = useQuery({
        queryKey: ['calls', appointment.id],
        queryFn: ({ signal }) => fetchCall(appointment.id, { signal }),
        meta: { isPersisted: false },
        staleTime: 0,
        enabled,
    });
    const call = enabled ? data : undefined;
    const opensAt = joinOpensAt(Date.parse(appointment.startAt));

    return {
        now,
        canJoin: can('join') || !!call?.isInProgress,
        opensAt: isOpen(appointment) && now < opensAt ? opensAt : undefined,
        isOtherPresent: !!call?.isOtherPresent,
    };
}

export function useJoinSession(onSuccess: (pass: IPass) => void): IApiMutation<TAppointment, IPass> {
    return useApiMutation({ mutationFn: joinSession, invalidates: ['calls'], onSuccess });
}

export function useEndSession(): IApiMutation<string, TAppointment> {
    return useApiMutation({
        mutationFn: endSession,
        invalidates: ['appointments', 'calls'],
        onSuccess: useKeepAppointment(),
    });
}
