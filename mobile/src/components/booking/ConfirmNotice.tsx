import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureNote } from '@/components/feedback';
import { Note } from '@/components/ui';
import type { IConfirmation } from '@/hooks/appointments/useConfirmation';
import { useIsOffline } from '@/hooks/useIsOffline';

/** What stands between the user and the picked time, if anything does. */
export function ConfirmNotice({ confirmation }: { confirmation: IConfirmation }): ReactElement {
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
    if (isGone && !error?.code.startsWith('slot_')) {
        return (
            <Note tone="danger" title={t('booking.goneTitle')}>
                {t('booking.goneBody')}
            </Note>
        );
    }
    return <FailureNote error={error} />;
}
