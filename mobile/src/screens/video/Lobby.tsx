import Lock from 'lucide-react-native/icons/lock';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FailureNote } from '@/components/feedback';
import { Button, Chip, Hint, useAnnouncement } from '@/components/ui';
import { useJoinWords } from '@/components/video/useJoinWords';
import { useOtherPerson } from '@/components/video/useOtherPerson';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useJoinSession } from '@/hooks/video/useSession';

import { Controls } from './Controls';
import { MicrophoneLevel } from './MicrophoneLevel';
import { NameTag } from './NameTag';
import { ObstacleNote } from './ObstacleNote';
import { SelfView } from './SelfView';
import { SessionHeader } from './SessionHeader';
import type { ISceneProps } from './scene';

const styles = StyleSheet.create({ hugged: { flexGrow: 0 } });

/** The check before joining. It opens at any time, so that the camera can be tried days ahead. */
export function Lobby({ appointment, room }: ISceneProps): ReactElement {
    const { t } = useTranslation();
    const { name } = useOtherPerson(appointment);
    const { door, opening, presence } = useJoinWords(appointment);
    const isOffline = useIsOffline();
    const { devices, isCapturing, obstacle, level, enter } = room;
    const joining = useJoinSession(enter);
    useAnnouncement(presence);

    return (
        <>
            <SessionHeader appointment={appointment} />
            <View className="flex-1 gap-3 landscape:flex-row">
                <SelfView room={room} avatarSize="xl" className="min-h-1/3 flex-1">
                    <View className="absolute inset-3 justify-between">
                        {!obstacle && (
                            <NameTag
                                label={t(`video.lobby.camera.${isCapturing ? devices.camera : 'starting'}`)}
                                className="self-start"
                            />
                        )}
                        {isCapturing && <MicrophoneLevel level={level} isMuted={devices.isMuted} />}
                    </View>
                </SelfView>
                <ScrollView
                    alwaysBounceVertical={false}
                    style={styles.hugged}
                    className="rounded-sheet bg-surface landscape:max-h-full landscape:w-88 landscape:self-center"
                    contentContainerClassName="gap-3 p-4"
                >
                    {obstacle ? <ObstacleNote room={room} /> : <Controls room={room} />}
                    <FailureNote error={joining.error} />
                    {!!presence && (
                        <View role="alert">
                            <Chip tone="success" icon={UserRoundCheck} label={presence} className="self-center" />
                        </View>
                    )}
                    <Button
                        label={t('video.lobby.join')}
                        isBusy={joining.isPending}
                        isDisabled={door !== 'open' || !isCapturing || isOffline}
                        onPress={() => joining.mutate(appointment)}
                    />
                    {door === 'open' ? (
                        <Hint icon={Lock} isCentered>
                            {t('video.lobby.private', { name })}
                        </Hint>
                    ) : (
                        <Hint isCentered>{opening ?? t('video.lobby.closed')}</Hint>
                    )}
                </ScrollView>
            </View>
        </>
    );
}
