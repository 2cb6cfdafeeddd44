import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { cn, Icon, Text, type TIcon, Touchable } from '@/components/ui';
import type { IRoom } from '@/hooks/video/useVideoRoom';

const LOOKS = {
    plain: { ground: 'bg-surface-secondary', ink: 'hero-foreground' },
    off: { ground: 'bg-hero-foreground', ink: 'night' },
    hangUp: { ground: 'bg-hang-up', ink: 'hero-foreground' },
} as const;

interface IControlProps {
    icon: TIcon;
    label: string;
    look?: keyof typeof LOOKS;
    isDisabled?: boolean;
    onPress: () => void;
}

export function Control({ icon, label, look = 'plain', isDisabled, onPress }: IControlProps): ReactElement {
    const { ground, ink } = LOOKS[look];
    return (
        <Touchable
            disabled={isDisabled}
            onPress={() => onPress()}
            className={cn('flex-1 items-center gap-1.5 rounded-note', isDisabled && 'opacity-40')}
        >
            <View className={cn('size-14 items-center justify-center rounded-full', ground)}>
                <Icon icon={icon} size={24} color={ink} />
            </View>
            <Text variant="micro" weight="semibold" maxFontSizeMultiplier={1.4} className="text-center">
                {label}
            </Text>
        </Touchable>
    );
}

export function Controls({ room, children }: { room: IRoom; children?: ReactNode }): ReactElement {
    const { t } = useTranslation();
    const { port, devices, isCapturing } = room;
    const { isMuted, canFlip } = devices;
    const isCameraOn = devices.camera === 'on';

    return (
        <View className="flex-row">
            <Control
                icon={isMuted ? MicOff : Mic}
                label={t(isMuted ? 'video.controls.unmute' : 'video.controls.mute')}
                look={isMuted ? 'off' : 'plain'}
                isDisabled={!port}
                onPress={() => port?.mute(!isMuted)}
            />
            <Control
                icon={isCameraOn ? Video : VideoOff}
                label={t(isCameraOn ? 'video.controls.cameraOff' : 'video.controls.cameraOn')}
                look={isCameraOn ? 'plain' : 'off'}
                isDisabled={!port}
                onPress={() => port?.setCamera(!isCameraOn)}
            />
            <Control
                icon={SwitchCamera}
                label={t('video.controls.flip')}
                isDisabled={!isCapturing || !canFlip}
                onPress={() => port?.flipCamera()}
            />
            {children}
        </View>
    );
}
