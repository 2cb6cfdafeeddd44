import type { TAppointment } from '@leeward/core/scheduling/schemas';
import { DAYS_PER_WEEK } from '@leeward/core/time/units';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, Pill, RowGroup } from '@/components/ui';
import { isAtCap } from '@/hooks/appointments/coming';
import { useAppointments } from '@/hooks/appointments/useAppointments';
import { useRepeatOffer } from '@/hooks/appointments/useFreeTimes';
import { usePickedTime } from '@/hooks/appointments/usePickedTime';
import { useFormat } from '@/hooks/useFormat';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useUser';
import { addCalendarDays } from '@/i18n/calendarDates';
import { capitalized } from '@/i18n/format';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { BookingSheet } from './BookingSheet';

interface IOfferProps {
    onPick: (startAt: string) => void;
}

function SameTime({ last, next, onPick }: IOfferProps & { last: string; next: string }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const isWeekLater = format.dateOf(next) === addCalendarDays(format.dateOf(last), DAYS_PER_WEEK);
    return (
        <RowGroup>
            <ListRow
                icon={Repeat}
                title={t(isWeekLater ? 'booking.repeat.nextWeek' : 'booking.repeat.laterWeek')}
                subtitle={t('booking.repeat.book', { when: format.dayAndTime(next) })}
                isDisabled={useIsOffline()}
                onPress={() => onPick(next)}
            />
        </RowGroup>
    );
}

function NearestTimes({ starts, onPick }: IOfferProps & { starts: string[] }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const isOffline = useIsOffline();
    return (
        <Card className="gap-2 pt-1">
            <ListRow
                icon={Repeat}
                title={t('booking.repeat.nearestTitle')}
                subtitle={t('booking.repeat.nearestBody')}
            />
            {starts.map((startAt) => (
                <Pill
                    key={startAt}
                    label={capitalized(format.dayAndTime(startAt))}
                    isDisabled={isOffline}
                    onPress={() => onPick(startAt)}
                />
            ))}
        </Card>
    );
}

/** Books the session after this one in two taps. It draws nothing when there is nothing to offer. */
export function RepeatOffer({ appointment }: { appointment: TAppointment }): ReactElement {
    const navigation = useAppNavigation();
    const offer = useRepeatOffer(appointment.id).data;
    const { startAt, isOpen, pick, close } = usePickedTime();
    const hasRoom = !isAtCap(useAppointments().data ?? [], useNow());
    const canBook = useUser().bookingBlock === null && hasRoom;

    return (
        <>
            {canBook && !!offer?.sameTime && (
                <SameTime last={appointment.startAt} next={offer.sameTime} onPick={pick} />
            )}
            {canBook && !!offer?.nearest.length && <NearestTimes starts={offer.nearest} onPick={pick} />}
            {!!startAt && (
                <BookingSheet
                    key={startAt}
                    type={appointment.type}
                    startAt={startAt}
                    isOpen={isOpen}
                    onClose={close}
                    onDone={({ id }) => navigation.push('Appointment', { id })}
                />
            )}
        </>
    );
}
