import type { TAppointment } from '@leeward/core/scheduling/schemas';
import type { TClosure } from '@leeward/core/video/policy';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import VideoOff from 'lucide-react-native/icons/video-off';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { CallClinicButton } from '@/components/booking/CallClinicButton';
import { Button, cn, COLUMN, IconTile, Text, type TIcon, useAnnouncement } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import { useDoor } from '@/hooks/video/useSession';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { SessionHeader } from './SessionHeader';

const ICONS: Record<TClosure, TIcon> = {
    left: PhoneOff,
    ended: CircleCheck,
    cancelled: CalendarX,
    moved: CalendarClock,
    noShow: UserX,
    over: Clock,
    replaced: TabletSmartphone,
    refused: VideoOff,
};

const CAN_RETURN: TClosure[] = ['left', 'replaced', 'refused'];
const UNASKED_FOR: TClosure[] = ['cancelled', 'over', 'refused'];

interface IFarewellProps {
    appointment: TAppointment;
    closure: TClosure;
    onRejoin: () => void;
}

/** Why the call is over. From a session that the provider ended, a client goes straight on to rate it. */
export function Farewell({ appointment, closure, onRejoin }: IFarewellProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const isClient = useUser().role === 'client';
    const canRejoin = useDoor(appointment).canJoin && CAN_RETURN.includes(closure);
    const title = t(`video.closed.${closure}.title`);
    useAnnouncement(title);

    const { id, status, completedBy } = appointment;
    const isToBeRated = isClient && status === 'completed' && (closure === 'ended' || completedBy === 'provider');
    useEffect(() => {
        if (isToBeRated) navigation.replace('RateSession', { id });
    }, [isToBeRated, navigation, id]);

    return (
        <>
            <SessionHeader appointment={appointment} />
            <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow items-center justify-center gap-2">
                <IconTile icon={ICONS[closure]} tone="sun" size="lg" isRound className="mb-2" />
                <View role="alert">
                    <Text variant="heading" tone="hero-foreground" className="text-center">
                        {title}
                    </Text>
                </View>
                <Text tone="hero-muted" className="mb-2 max-w-xs text-center">
                    {t(`video.closed.${closure}.body`)}
                </Text>
                {isClient && UNASKED_FOR.includes(closure) && <CallClinicButton />}
            </ScrollView>
            <View className={cn(COLUMN, 'gap-2')}>
                {canRejoin && <Button label={t('video.rejoin')} onPress={onRejoin} />}
                <Button
                    variant={canRejoin ? 'outline' : 'primary'}
                    label={t('common.done')}
                    onPress={() => navigation.goBack()}
                />
            </View>
        </>
    );
}
