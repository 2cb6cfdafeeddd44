import { usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { cn, COLUMN, useRoom } from '@/components/ui';
import { useOtherPerson } from '@/components/video/useOtherPerson';
import { useStayUnlocked } from '@/hooks/lock/useStayUnlocked';
import { useUser } from '@/hooks/useUser';

import { ConnectionBanner } from './ConnectionBanner';
import { Control, Controls } from './Controls';
import { LeaveDialog } from './LeaveDialog';
import { NameTag } from './NameTag';
import { ObstacleNote } from './ObstacleNote';
import { OtherPerson } from './OtherPerson';
import { SelfView } from './SelfView';
import { SessionHeader } from './SessionHeader';
import type { ISceneProps } from './scene';

export function Call({ appointment, room }: ISceneProps): ReactElement {
    const { t } = useTranslation();
    const { role } = useUser();
    const { name, fullName } = useOtherPerson(appointment);
    const { isShort, isWide } = useRoom();
    const [isLeaving, setIsLeaving] = useState(false);
    const { other, devices, obstacle } = room;

    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    useStayUnlocked();
    usePreventRemove(true, () => setIsLeaving(true));

    return (
        <>
            <SessionHeader appointment={appointment} isInCall />
            <ScrollView
                alwaysBounceVertical={false}
                className="flex-1"
                contentContainerClassName={cn(COLUMN, 'grow gap-3')}
            >
                {obstacle ? <ObstacleNote room={room} /> : <ConnectionBanner room={room} name={name} />}
                <OtherPerson appointment={appointment} room={room} />
            </ScrollView>
            <View className="pointer-events-none flex-row items-end justify-end gap-3 landscape:absolute landscape:inset-x-4 landscape:bottom-4">
                {other && (other.isShown || other.isMuted) && (
                    <NameTag
                        label={other.isMuted ? t('video.other.muted', { name }) : fullName}
                        isMuted={other.isMuted}
                        className="mr-auto landscape:max-w-36"
                    />
                )}
                <SelfView
                    room={room}
                    avatarSize={isShort ? 'sm' : 'lg'}
                    className={cn(
                        'pb-6',
                        isShort ? 'h-24 w-21' : 'h-36 w-27',
                        isWide ? 'landscape:h-40 landscape:w-60' : 'landscape:h-25 landscape:w-36',
                    )}
                >
                    <NameTag label={t('video.you')} isMuted={devices.isMuted} className="absolute bottom-1.5" />
                </SelfView>
            </View>
            <View className={cn(COLUMN, 'rounded-sheet bg-surface px-2 pt-4 pb-3 landscape:w-80')}>
                <Controls room={room}>
                    <Control
                        icon={PhoneOff}
                        look="hangUp"
                        label={t(`video.controls.hangUp.${role}`)}
                        onPress={() => setIsLeaving(true)}
                    />
                </Controls>
            </View>
            {isLeaving && <LeaveDialog appointment={appointment} room={room} onClose={() => setIsLeaving(false)} />}
        </>
    );
}
