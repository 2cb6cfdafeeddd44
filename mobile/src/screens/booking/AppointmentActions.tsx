import { BOOKING_LEAD } from '@leeward/core/scheduling/policy';
import type { TAppointment } from '@leeward/core/scheduling/schemas';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui';
import { useAddToCalendar } from '@/hooks/appointments/useAddToCalendar';
import { useAppointmentClock } from '@/hooks/appointments/useAppointmentClock';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useUser } from '@/hooks/useUser';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { CancelDialog } from './CancelDialog';
import { EarlierAlertSwitch } from './EarlierAlertSwitch';

export function AppointmentActions({ appointment }: { appointment: TAppointment }): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const isOffline = useIsOffline();
    const addToCalendar = useAddToCalendar();
    const { bookingBlock } = useUser();
    const { now, can } = useAppointmentClock(appointment);
    const [isCancelling, setIsCancelling] = useState(false);
    const couldBeEarlier = bookingBlock === null && now + BOOKING_LEAD < Date.parse(appointment.startAt);

    return (
        <>
            {can('cancel') && (
                <RowGroup>
                    {can('move') && (
                        <ListRow
                            icon={CalendarClock}
                            title={t('booking.move.title')}
                            isDisabled={isOffline}
                            onPress={() => navigation.navigate('Reschedule', { id: appointment.id })}
                        />
                    )}
                    {can('move') && couldBeEarlier && <EarlierAlertSwitch appointment={appointment} />}
                    <ListRow
                        icon={CalendarPlus}
                        title={t('booking.addToCalendar')}
                        onPress={() => addToCalendar(appointment)}
                    />
                    <ListRow
                        icon={CalendarX}
                        title={t('booking.cancel.title')}
                        isDanger
                        hasChevron={false}
                        isDisabled={isOffline}
                        onPress={() => setIsCancelling(true)}
                    />
                </RowGroup>
            )}
            <CancelDialog appointment={appointment} isOpen={isCancelling} onClose={() => setIsCancelling(false)} />
        </>
    );
}
