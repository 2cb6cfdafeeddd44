import { freeUntil } from '@leeward/core/scheduling/deadlines';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui';
import type { IConfirmation } from '@/hooks/appointments/useConfirmation';
import { useFormat } from '@/hooks/useFormat';
import { useIsOffline } from '@/hooks/useIsOffline';

export function FreeCancelNote({ startAt, children }: { startAt: string; children?: string | false }): ReactElement {
    const { t } = useTranslation();
    const when = useFormat().dayAndTime(freeUntil(Date.parse(startAt)));
    return (
        <Note tone="success" title={t('booking.freeUntil', { when })}>
            {children}
        </Note>
    );
}

/** What stands between the user and the picked time, if anything does. */
export function ConfirmNotice({ confirmation }: { confirmation: IConfirmation }): ReactElement | null {
    const { t } = useTranslation();
    const isOffline = useIsOffline();
    const { error, isConfirming, isGone } = confirmation;

    if (isConfirming || error?.code === 'payment_pending') {
        return (
            <Note icon={Hourglass} title={t('booking.confirmingTitle')}>
                {t('booking.confirmingBody')}
            </Note>
        );
    }
    if (error?.code === 'offline') {
        return (
            <Note tone="danger" icon={WifiOff} title={t(isOffline ? 'common.offlineTitle' : 'booking.noAnswerTitle')}>
                {t('booking.noAnswerBody')}
            </Note>
        );
    }
    if (isGone && !error?.code.startsWith('slot_')) return <Note tone="danger">{t('booking.gone')}</Note>;
    if (error) return <Note tone="danger">{error.message}</Note>;
    if (!isOffline) return null;
    return (
        <Note tone="warning" icon={WifiOff} title={t('common.offlineTitle')}>
            {t('booking.offline')}
        </Note>
    );
}
