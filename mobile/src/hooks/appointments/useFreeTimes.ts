import { BOOKING_LEAD, MAX_SLOT_DAYS, type TAppointmentType } from '@leeward/core/scheduling/policy';
import type { TSlots } from '@leeward/core/scheduling/schemas';
import { DAY, MINUTE } from '@leeward/core/time/units';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useUser';
import type { TResult } from '@/services/apiTypes';
import { fetchRepeatOffer, fetchSlots } from '@/services/appointmentService';
import { serverNow } from '@/stores/clockStore';

/** Free times go out of date quickly, so they last no longer than the screen that shows them. */
const NEVER_KEPT = { gcTime: 0, meta: { isPersisted: false } };

/** No event says that a time has come too near to book. */
function untilFirstLapses(slots: TSlots | undefined): number {
    const first = slots?.slots[0];
    const wait = first ? Date.parse(first) - BOOKING_LEAD - serverNow() : DAY;
    return Math.min(Math.max(wait, MINUTE), DAY);
}

/** Every day that can be booked. The time of the appointment that is `moving` counts as free. */
export function useSlots(type: TAppointmentType, moving?: string): UseQueryResult<TSlots> {
    const { timeZone, provider, bookingBlock } = useUser();
    const query = { type, moving, date: useFormat().dateOf(useNow()), days: MAX_SLOT_DAYS };
    return useQuery({
        ...NEVER_KEPT,
        queryKey: ['slots', 'free', provider?.id, timeZone, query],
        queryFn: ({ signal }) => fetchSlots(query, { signal }),
        enabled: bookingBlock === null,
        placeholderData: keepPreviousData,
        refetchInterval: ({ state }) => untilFirstLapses(state.data),
    });
}

export function useRepeatOffer(id: string): UseQueryResult<TResult<'getRepeatOffer'>> {
    return useQuery({
        ...NEVER_KEPT,
        queryKey: ['slots', 'repeat', id],
        queryFn: ({ signal }) => fetchRepeatOffer(id, { signal }),
        enabled: useUser().bookingBlock === null,
    });
}
