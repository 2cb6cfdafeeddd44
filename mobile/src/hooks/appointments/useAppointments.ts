import type { TActivity, TAppointment } from '@leeward/core/scheduling/schemas';
import { type QueryClient, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';

import { firstOfMonth, monthRange } from '@/i18n/calendarDates';
import {
    fetchActivity,
    fetchAppointment,
    fetchAppointments,
    type TAppointmentFilter,
} from '@/services/appointmentService';

const LISTS = ['appointments', 'list'];
const detailKey = (id: string): string[] => ['appointments', 'detail', id];

function findInLists(client: QueryClient, id: string): TAppointment | undefined {
    return client
        .getQueryCache()
        .findAll({ queryKey: LISTS })
        .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
        .flatMap(({ queryKey }) => client.getQueryData<TAppointment[]>(queryKey) ?? [])
        .find((appointment) => appointment.id === id);
}

/** In order of their start. With no filter it is the whole calendar, which is then all there offline. */
export function useAppointments(filter: TAppointmentFilter = {}): UseQueryResult<TAppointment[]> {
    return useQuery({
        queryKey: [...LISTS, filter],
        async queryFn({ client, signal }) {
            const appointments = await fetchAppointments(filter, { signal });
            // Offline, an appointment that was opened long ago must not contradict the calendar.
            for (const fresh of appointments) {
                client.setQueryData<TAppointment>(detailKey(fresh.id), (opened) => opened && fresh);
            }
            return appointments;
        },
    });
}

/** Those of the months before and after a date's. They follow it a moment late, so as not to hold up the month itself. */
export function useNearbyAppointments(date: string): TAppointment[] {
    const settled = useDeferredValue(date);
    const before = useAppointments(monthRange(firstOfMonth(settled, -1))).data;
    const after = useAppointments(monthRange(firstOfMonth(settled, 1))).data;
    return useMemo(() => [...(before ?? []), ...(after ?? [])], [before, after]);
}

export function useRefreshAppointments(): () => Promise<void> {
    const client = useQueryClient();
    return () => client.invalidateQueries({ queryKey: LISTS });
}

/** Starts from a list's copy, so that it opens at once, and offline too. */
export function useAppointment(id: string): UseQueryResult<TAppointment> {
    const client = useQueryClient();
    return useQuery({
        queryKey: detailKey(id),
        queryFn: ({ signal }) => fetchAppointment(id, { signal }),
        initialData: () => findInLists(client, id),
        initialDataUpdatedAt: 0,
    });
}

export function useActivity(id: string): UseQueryResult<TActivity> {
    return useQuery({
        queryKey: ['appointments', 'activity', id],
        queryFn: ({ signal }) => fetchActivity(id, { signal }),
    });
}

/** Shows the server's reply to a change without waiting for the next fetch. */
export function useKeepAppointment(): (appointment: TAppointment) => void {
    const client = useQueryClient();
    return (appointment) => void client.setQueryData(detailKey(appointment.id), appointment);
}
