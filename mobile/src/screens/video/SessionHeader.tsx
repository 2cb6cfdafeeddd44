import { sessionAt } from '@leeward/core/scheduling/policy';
import type { TAppointment } from '@leeward/core/scheduling/schemas';
import { MINUTE } from '@leeward/core/time/units';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GetHelpButton } from '@/components/shell';
import { IconButton, Text } from '@/components/ui';
import { useAppointmentClock } from '@/hooks/appointments/useAppointmentClock';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useUser';
import { focusScreen } from '@/native/focusScreen';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { SafetyButton } from './SafetyButton';

/** In whole minutes: seconds that tick away are no help to someone who is trying to talk. */
function useTimeLeft(appointment: TAppointment): string {
    const { t } = useTranslation();
    const format = useFormat();
    const { now } = useAppointmentClock(appointment);
    const { start, end } = sessionAt(Date.parse(appointment.startAt), appointment.type);

    if (now < start) return t('video.clock.before', { wait: format.countdown(start - now) });
    if (now >= end) return t('video.clock.after', { time: format.time(end) });
    return t('video.clock.during', { minutes: Math.ceil((end - now) / MINUTE), total: appointment.durationMin });
}

interface ISessionHeaderProps {
    appointment: TAppointment;
    isInCall?: boolean;
}

export function SessionHeader({ appointment, isInCall }: ISessionHeaderProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const navigation = useAppNavigation();
    // Each scene of a session has a header of its own, and replaces the control that led to it.
    useEffect(focusScreen, []);
    const now = useNow();
    const timeLeft = useTimeLeft(appointment);

    return (
        <View className="min-h-14 flex-row items-center gap-2 pt-1">
            {!isInCall && (
                <IconButton
                    icon={ChevronLeft}
                    label={t('common.back')}
                    onPress={() => navigation.goBack()}
                    className="-mr-2 -ml-3"
                />
            )}
            <View className="flex-1">
                <Text isHeading aria-level={1} weight="semibold" tone="hero-foreground" maxFontSizeMultiplier={1.4}>
                    {t(`video.heading.${appointment.type}`)}
                </Text>
                <Text variant="secondary" tone="hero-muted" maxFontSizeMultiplier={1.4}>
                    {isInCall ? timeLeft : format.relativeDayAndTime(appointment.startAt, now)}
                </Text>
            </View>
            {useUser().role === 'client' ? <GetHelpButton /> : <SafetyButton client={appointment.client} />}
        </View>
    );
}
