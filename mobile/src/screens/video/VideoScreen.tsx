import type { TAppointment } from '@leeward/core/scheduling/schemas';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '@/components/app';
import { QueryView } from '@/components/feedback';
import { reserveMicrophone } from '@/dictation/microphone';
import { useAppointment } from '@/hooks/appointments/useAppointments';
import { useVideoRoom } from '@/hooks/video/useVideoRoom';
import type { TScreenProps } from '@/navigation/types';
import { VideoRoom } from '@ports/video';

import { Call } from './Call';
import { Farewell } from './Farewell';
import { Lobby } from './Lobby';
import { Stage } from './Stage';

function Session({ appointment }: { appointment: TAppointment }): ReactElement {
    const [room, attach] = useVideoRoom();
    const { page, attempt, pass, closure, dispatch, retry } = room;
    useEffect(reserveMicrophone, []);

    const Scene = pass ? Call : Lobby;
    return (
        <Stage
            isFilled={!closure && !!room.other?.isShown}
            pictures={page !== 'none' && <VideoRoom key={attempt} ref={attach} onEvent={dispatch} />}
        >
            {closure ? (
                <Farewell appointment={appointment} closure={closure} onRejoin={retry} />
            ) : (
                <Scene appointment={appointment} room={room} />
            )}
        </Stage>
    );
}

export function VideoScreen({ route }: TScreenProps<'Video'>): ReactElement {
    const { t } = useTranslation();
    const query = useAppointment(route.params.id);
    if (query.data) return <Session key={query.data.id} appointment={query.data} />;

    return (
        <AppScreen title={t('video.title')}>
            <QueryView query={query} errorMessage={query.error?.message}>
                {() => null}
            </QueryView>
        </AppScreen>
    );
}
