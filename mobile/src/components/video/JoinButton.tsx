import type { TAppointment } from '@leeward/core/scheduling/schemas';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Chip, Text } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useJoinWords } from './useJoinWords';

interface IJoinButtonProps {
    appointment: TAppointment;
    isOnHero?: boolean;
}

/** Draws nothing for a session that can no longer be joined. */
export function JoinButton({ appointment, isOnHero }: IJoinButtonProps): ReactElement | null {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const isOffline = useIsOffline();
    const { door, label, opening, presence } = useJoinWords(appointment);
    if (door === 'closed') return null;

    const open = (): void => navigation.navigate('Video', { id: appointment.id });
    return (
        <View className="gap-2">
            <Button
                variant={isOnHero ? 'on-hero' : 'primary'}
                icon={Video}
                label={label}
                isDisabled={door === 'early' || isOffline}
                onPress={open}
            />
            {!!presence && <Chip tone="success" icon={UserRoundCheck} label={presence} className="self-center" />}
            {!!opening && (
                <Text variant="secondary" tone={isOnHero ? 'hero-muted' : 'muted'} className="text-center">
                    {opening}
                </Text>
            )}
            {door === 'early' && !isOnHero && (
                <Button
                    variant="link"
                    size="sm"
                    label={t('video.test')}
                    isDisabled={isOffline}
                    onPress={open}
                    className="-my-2 self-center"
                />
            )}
        </View>
    );
}
