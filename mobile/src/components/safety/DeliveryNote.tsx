import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui';
import { useAnswerDelivery } from '@/hooks/assessments/safetyNet';

/** Says whether a crisis answer has reached the care team. It draws nothing if none was given since the app opened. */
export function DeliveryNote({ isHiddenOnceSent }: { isHiddenOnceSent?: boolean }): ReactElement | null {
    const { t } = useTranslation();
    const delivery = useAnswerDelivery();
    if (!delivery || (isHiddenOnceSent && delivery === 'sent')) return null;

    return (
        <Note
            tone={delivery === 'waiting' ? 'warning' : 'info'}
            icon={LifeBuoy}
            title={t(`safety.delivery.${delivery}`)}
        >
            {delivery === 'waiting' && `${t('safety.willSend')} `}
            {t('safety.notWatched')} {t('safety.helpNow')}
        </Note>
    );
}

/** Logging out wipes the phone, an unsent answer included. */
export function UnsentAnswerWarning(): ReactElement | null {
    const { t } = useTranslation();
    const delivery = useAnswerDelivery();
    return delivery && delivery !== 'sent' ? <Note tone="warning">{t('safety.lostAtLogOut')}</Note> : null;
}
