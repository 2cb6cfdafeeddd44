import { RATING_WINDOW } from '@leeward/core/scheduling/policy';
import type { TAppointment } from '@leeward/core/scheduling/schemas';
import { obstacleTo, stateOf } from '@leeward/core/scheduling/states';
import { DAY } from '@leeward/core/time/units';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionWords } from '@/components/appointments';
import { RepeatOffer } from '@/components/booking';
import { EmptyState } from '@/components/feedback';
import { Button } from '@/components/ui';
import { focusScreen } from '@/native/focusScreen';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const EXPLAINED = ['already_rated', 'not_completed', 'rating_too_late'] as const;

/** Thanks for a rating, or the reason why none can be given. */
export function RatingClosed({ appointment, now }: { appointment: TAppointment; now: number }): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const name = useSessionWords().firstName(appointment.provider);
    const obstacle = obstacleTo('rate', stateOf(appointment), 'client', now);
    const reason = EXPLAINED.find((explained) => explained === obstacle) ?? 'appointment_closed';
    const title = t(`rating.closed.${reason}.title`);
    useEffect(focusScreen, []);

    return (
        <>
            <EmptyState
                isSpoken
                icon={appointment.isRated ? HeartHandshake : Star}
                title={title}
                body={t(`rating.closed.${reason}.body`, { name, days: RATING_WINDOW / DAY })}
            />
            {appointment.isRated && <RepeatOffer appointment={appointment} />}
            <Button variant="soft" label={t('common.done')} onPress={() => navigation.goBack()} />
        </>
    );
}
