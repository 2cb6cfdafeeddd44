import Headphones from 'lucide-react-native/icons/headphones';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallClinicButton } from '@/components/booking/CallClinicButton';
import { Banner } from '@/components/feedback';
import { Button, Note } from '@/components/ui';
import { useClinic } from '@/hooks/useClinic';
import type { IRoom } from '@/hooks/video/useVideoRoom';

const ICONS = { reconnecting: RefreshCw, participantAway: WifiOff, weak: TriangleAlert, audioOnly: Headphones };

function troubleIn({ phase, devices, isWeak, other }: IRoom): keyof typeof ICONS | null {
    if (phase === 'reconnecting' || phase === 'participantAway') return phase;
    if (devices.isAudioOnly) return 'audioOnly';
    return isWeak && !other?.isAudioOnly ? 'weak' : null;
}

/** `name` is the other person's. */
export function ConnectionBanner({ room, name }: { room: IRoom; name: string }): ReactElement | null {
    const { t } = useTranslation();
    // The clinic's number has to be here before the network goes.
    useClinic();

    if (room.phase === 'stalled') {
        return (
            <Note tone="danger" icon={WifiOff} title={t('video.stalled.title')} action={<CallClinicButton />}>
                {t('video.stalled.body')}
            </Note>
        );
    }

    const trouble = troubleIn(room);
    if (!trouble) return null;
    const action = (trouble === 'weak' || trouble === 'audioOnly') && (
        <Button
            variant="outline"
            size="sm"
            label={t(`video.${trouble}.action`)}
            onPress={() => room.port?.setAudioOnly(trouble === 'weak')}
            className="my-2 -mr-2"
        />
    );
    return (
        <Banner
            isFloating
            tone={trouble === 'audioOnly' ? 'info' : 'sun'}
            icon={ICONS[trouble]}
            title={t(`video.${trouble}.title`, { name })}
            message={t(`video.${trouble}.body`)}
            action={action}
        />
    );
}
