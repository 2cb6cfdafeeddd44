import type { TAppointment } from '@leeward/core/scheduling/schemas';
import { HOUR } from '@leeward/core/time/units';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useFormat } from '@/hooks/useFormat';
import { fetchAppointments } from '@/services/appointmentService';
import { serverNow } from '@/stores/clockStore';

/**
 * Everything from today on, with a session that is running over midnight.
 * The key holds no date, so yesterday's copy still gives today's agenda offline.
 */
export function useAgenda(): UseQueryResult<TAppointment[]> {
    const format = useFormat();
    return useQuery({
        queryKey: ['appointments', 'list', 'agenda'],
        queryFn: ({ signal }) => fetchAppointments({ from: format.dateOf(serverNow() - HOUR) }, { signal }),
    });
}
