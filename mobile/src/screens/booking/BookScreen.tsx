import { MAX_FUTURE_APPOINTMENTS, type TAppointmentType } from '@leeward/core/scheduling/policy';
import type { TAppointment } from '@leeward/core/scheduling/schemas';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '@/components/app';
import { AppointmentList, TimePicker } from '@/components/appointments';
import { BookingBlocked, BookingSheet, NoTimes } from '@/components/booking';
import { EmptyState } from '@/components/feedback';
import { comingOf, isAtCap } from '@/hooks/appointments/coming';
import { useAppointments } from '@/hooks/appointments/useAppointments';
import { useSlots } from '@/hooks/appointments/useFreeTimes';
import { usePickedTime } from '@/hooks/appointments/usePickedTime';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useUser';
import type { TScreenProps } from '@/navigation/types';

import { TypeChoice } from './TypeChoice';

function AtCap({ coming }: { coming: TAppointment[] }): ReactElement {
    const { t } = useTranslation();
    return (
        <>
            <EmptyState
                icon={CalendarCheck}
                title={t('booking.capTitle', { limit: MAX_FUTURE_APPOINTMENTS })}
                body={t('booking.capBody')}
                isCompact
            />
            <AppointmentList appointments={coming} hasDate />
        </>
    );
}

export function BookScreen({ route, navigation }: TScreenProps<'Book'>): ReactElement {
    const { t } = useTranslation();
    const { bookingBlock } = useUser();
    const now = useNow();
    const coming = comingOf(useAppointments().data ?? [], now);
    const [type, setType] = useState<TAppointmentType>('therapy50');
    const slots = useSlots(type);
    const { startAt, isOpen, pick, close } = usePickedTime();

    const choices = (): ReactElement => {
        if (bookingBlock) return <BookingBlocked block={bookingBlock} />;
        if (isAtCap(coming, now)) return <AtCap coming={coming} />;
        return (
            <>
                <TypeChoice value={type} onChange={setType} />
                <TimePicker
                    query={slots}
                    preferredDate={route.params?.date}
                    selected={isOpen ? startAt : null}
                    onPick={pick}
                    empty={<NoTimes />}
                />
            </>
        );
    };

    return (
        <AppScreen title={t('booking.book.title')} offlineMessage={t('booking.offline')}>
            {choices()}
            {!!startAt && (
                <BookingSheet
                    key={startAt}
                    type={type}
                    startAt={startAt}
                    isOpen={isOpen}
                    onClose={close}
                    onDone={({ id }) => navigation.replace('Appointment', { id })}
                />
            )}
        </AppScreen>
    );
}
