import type { TAppointment } from '@leeward/core/scheduling/schemas';
import { MINUTE } from '@leeward/core/time/units';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CallClinicButton } from '@/components/booking/CallClinicButton';
import { Avatar, Button, Text, useAnnouncement, useRoom } from '@/components/ui';
import { useOtherPerson } from '@/components/video/useOtherPerson';
import { useAppointmentClock } from '@/hooks/appointments/useAppointmentClock';
import { useUser } from '@/hooks/useUser';
import type { IRoom } from '@/hooks/video/useVideoRoom';
import { NoShowDialog } from '@/screens/provider/NoShowDialog';

import type { ISceneProps } from './scene';

/** From here on, a client who is still alone is given someone to call. */
const LATE = 10 * MINUTE;

type TStanding = 'shown' | 'cameraOff' | 'audioOnly' | 'waiting' | 'left' | 'connecting' | 'interrupted';

function standingIn({ other, phase, hasMet, devices }: IRoom): TStanding {
    if (other?.isShown) return 'shown';
    if (other) return other.isAudioOnly || devices.isAudioOnly ? 'audioOnly' : 'cameraOff';
    if (phase === 'waiting') return hasMet ? 'left' : 'waiting';
    return ['reconnecting', 'participantAway', 'stalled'].includes(phase) ? 'interrupted' : 'connecting';
}

/** What each can do about someone who has not come. */
function WhileAlone({ appointment }: { appointment: TAppointment }): ReactElement | null {
    const { t } = useTranslation();
    const { role } = useUser();
    const { now, can } = useAppointmentClock(appointment);
    const [isMarking, setIsMarking] = useState(false);

    if (role === 'client') {
        const isLate = !appointment.providerJoined && now >= Date.parse(appointment.startAt) + LATE;
        return (
            <>
                <Text variant="secondary" tone="hero-muted" className="max-w-xs text-center">
                    {t(isLate ? 'video.other.late' : 'video.other.settle')}
                </Text>
                {isLate && <CallClinicButton />}
            </>
        );
    }
    if (!can('markNoShow')) return null;
    return (
        <>
            <Button
                variant="outline"
                size="sm"
                icon={UserX}
                label={t('provider.actions.markNoShow')}
                onPress={() => setIsMarking(true)}
            />
            {isMarking && <NoShowDialog appointment={appointment} onClose={() => setIsMarking(false)} />}
        </>
    );
}

/** The other person's tile: a clear pane over their picture, or in its place who they are and why it is missing. */
export function OtherPerson({ appointment, room }: ISceneProps): ReactElement {
    const { t } = useTranslation();
    const { name, fullName, tone } = useOtherPerson(appointment);
    const { isCramped, isShort } = useRoom();
    const standing = standingIn(room);
    const words = t(`video.other.${standing}`, { name });
    useAnnouncement(words);

    if (standing === 'shown') return <View accessible role="img" aria-label={words} className="grow" />;
    return (
        <View className="grow items-center justify-center gap-3">
            {!isShort && (
                <View className="rounded-full bg-sun/5 p-3.5">
                    <View className="rounded-full bg-sun/10 p-3.5">
                        <Avatar name={fullName} size={isCramped ? 'lg' : 'xl'} tone={tone} />
                    </View>
                </View>
            )}
            <View className="gap-0.5">
                <Text
                    isHeading
                    variant={isShort ? 'subheading' : 'heading'}
                    tone="hero-foreground"
                    className="text-center"
                >
                    {fullName}
                </Text>
                <Text role="status" tone="hero-muted" className="text-center">
                    {words}
                </Text>
            </View>
            {standing === 'waiting' && <WhileAlone appointment={appointment} />}
        </View>
    );
}
