import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useNow } from '@/hooks/useNow';
import { fetchNextHours } from '@/services/messages/messageService';

/** Set while the client's provider is outside their hours. `until` is null if they have none coming. */
export function useAbsence(): { until: string | null } | undefined {
    const now = useNow();
    // A change of hours reaches clients as a change of slots.
    const { data, refetch } = useQuery({
        queryKey: ['slots', 'nextHours'],
        queryFn: ({ signal }) => fetchNextHours({ signal }),
    });
    const hours = data?.hours;
    const areOver = !!hours && Date.parse(hours.endAt) <= now;
    useEffect(() => {
        if (areOver) void refetch();
    }, [areOver, now, refetch]);

    if (hours === null) return { until: null };
    return hours && now < Date.parse(hours.startAt) ? { until: hours.startAt } : undefined;
}
