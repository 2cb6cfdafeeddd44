import { type THoursEdit, withoutPastDates } from '@leeward/core/scheduling/hourEdits';
import type { TAvailability } from '@leeward/core/scheduling/schemas';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { type IApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { useFormat } from '@/hooks/useFormat';
import { editHours, fetchHours, type IHoursChange } from '@/services/hoursService';
import { serverNow } from '@/stores/clockStore';

const queryKey = ['availability'];

export function useHours(): UseQueryResult<TAvailability> {
    return useQuery({ queryKey, queryFn: ({ signal }) => fetchHours({ signal }) });
}

export function useEditHours(onSaved: (change: IHoursChange) => void): IApiMutation<THoursEdit, IHoursChange> {
    const client = useQueryClient();
    const format = useFormat();
    return useApiMutation({
        mutationFn: (edit: THoursEdit) =>
            editHours((hours) => withoutPastDates(edit(hours), format.dateOf(serverNow()))),
        onSuccess(change) {
            client.setQueryData(queryKey, change.after);
            onSaved(change);
        },
        invalidates: ['availability', 'slots'],
    });
}
