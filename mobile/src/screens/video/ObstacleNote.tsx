import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallClinicButton } from '@/components/booking/CallClinicButton';
import { Button, Note } from '@/components/ui';
import type { TObstacle } from '@/hooks/video/roomState';
import type { IRoom } from '@/hooks/video/useVideoRoom';
import type { TTextKey } from '@/i18n/types';
import { openAppSettings } from '@/native/appSettings';

const WORDS: Record<TObstacle, [title: TTextKey, advice: TTextKey]> = {
    denied: ['video.blocked.title', openAppSettings ? 'video.blocked.inSettings' : 'video.blocked.inBrowser'],
    noMicrophone: ['video.noMicrophone.title', 'video.noMicrophone.body'],
    untrusted: ['common.untrustedTitle', 'common.untrustedBody'],
    unreachable: ['video.unreachable.title', 'video.unreachable.body'],
};

/** What keeps someone from being seen and heard, and the way past it. */
export function ObstacleNote({ room: { obstacle, retry } }: { room: IRoom }): ReactElement | null {
    const { t } = useTranslation();
    if (!obstacle) return null;

    const [title, advice] = WORDS[obstacle];
    const actions = (
        <>
            {obstacle === 'denied' && openAppSettings && (
                <Button size="sm" label={t('common.openSettings')} onPress={openAppSettings} />
            )}
            <Button variant="outline" size="sm" label={t('common.retry')} onPress={retry} />
            {obstacle !== 'denied' && <CallClinicButton />}
        </>
    );
    return (
        <Note tone="danger" title={t(title)} action={actions}>
            {t(advice)}
        </Note>
    );
}
