import { sessionAt } from '@leeward/core/scheduling/policy';
import type { TAppointment } from '@leeward/core/scheduling/schemas';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { offerToCalendar } from '@/native/calendar';
import { fetchCalendarFile } from '@/services/appointmentService';
import { toast } from '@/stores/toastStore';

/** Calendars get shared, so the event names neither the other person nor the kind of care. */
export function useAddToCalendar(): (appointment: TAppointment) => void {
    const { t } = useTranslation();
    return useApiMutation({
        mutationFn: ({ id, startAt, type }: TAppointment) =>
            offerToCalendar({
                ...sessionAt(Date.parse(startAt), type),
                title: t('appointments.title'),
                fetchFile: () => fetchCalendarFile(id),
            }),
        onError: ({ code, message }) => toast.error(code === 'unexpected' ? t('booking.noCalendar') : message),
    }).mutate;
}
