import type { TAppointment } from '@leeward/core/scheduling/schemas';
import { useRoute } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimePicker, useSessionWords } from '@/components/appointments';
import { AppointmentPage } from '@/components/appointments/AppointmentPage';
import { BookingBlocked, MoveSheet, NoTimes } from '@/components/booking';
import { EmptyState } from '@/components/feedback';
import { Button, IconTile, ListRow, RowGroup } from '@/components/ui';
import { useAppointmentClock } from '@/hooks/appointments/useAppointmentClock';
import { useSlots } from '@/hooks/appointments/useFreeTimes';
import { usePickedTime } from '@/hooks/appointments/usePickedTime';
import { useFormat } from '@/hooks/useFormat';
import { useUser } from '@/hooks/useUser';
import type { TScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { toast } from '@/stores/toastStore';

function NewTime({ appointment }: { appointment: TAppointment }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const navigation = useAppNavigation();
    const { to } = useRoute<TScreenProps<'Reschedule'>['route']>().params;
    const { typeAndLength } = useSessionWords();
    const { bookingBlock } = useUser();
    const { can } = useAppointmentClock(appointment);
    const { id, type, startAt: current, earlierAlert } = appointment;
    const slots = useSlots(type, id);
    // A link can hold anything, so it counts only if it names the time that is on offer.
    const { startAt, isOpen, pick, close } = usePickedTime(to === earlierAlert?.startAt ? to : undefined);
    const showAppointment = (): void => navigation.popTo('Appointment', { id });

    if (bookingBlock) return <BookingBlocked block={bookingBlock} />;
    if (!can('move')) {
        return (
            <EmptyState
                icon={CalendarClock}
                title={t('booking.move.closedTitle')}
                body={t('booking.move.closedBody')}
                action={<Button label={t('home.details')} onPress={showAppointment} />}
            />
        );
    }
    return (
        <>
            <RowGroup>
                <ListRow
                    leading={<IconTile icon={CalendarClock} />}
                    title={t('booking.move.moving', { when: format.dayAndTime(current) })}
                    subtitle={typeAndLength(type)}
                />
            </RowGroup>
            <TimePicker
                query={slots}
                preferredDate={format.dateOf(current)}
                selected={isOpen ? startAt : current}
                onPick={(picked) => (picked === current ? toast.info(t('booking.move.sameTime')) : pick(picked))}
                empty={<NoTimes />}
            />
            {!!startAt && (
                <MoveSheet
                    key={startAt}
                    appointment={appointment}
                    startAt={startAt}
                    isOpen={isOpen}
                    onClose={close}
                    onDone={showAppointment}
                />
            )}
        </>
    );
}

export function RescheduleScreen({ route }: TScreenProps<'Reschedule'>): ReactElement {
    return <AppointmentPage id={route.params.id} title="booking.move.title" content={NewTime} />;
}
