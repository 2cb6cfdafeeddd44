import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Note } from '@/components/ui';
import { usePushPermission } from '@/hooks/notifications/usePushPermission';
import { usePreference } from '@/hooks/usePreference';
import { useUser } from '@/hooks/useUser';

/** The phone asks only once, so this leads up to it where the use is plain: beside a coming appointment. */
export function NotificationOffer(): ReactElement | null {
    const { t } = useTranslation();
    const { notifications } = useUser();
    const { permission, ask } = usePushPermission();
    const [isDeclined, setIsDeclined] = usePreference('hasDeclinedNotifications');
    if (permission !== 'undecided' || isDeclined || !notifications.reminders) return null;

    const actions = (
        <>
            <Button label={t('notifications.allow')} size="sm" onPress={ask} />
            <Button label={t('notifications.decline')} variant="link" size="sm" onPress={() => setIsDeclined(true)} />
        </>
    );
    return (
        <Note icon={BellRing} title={t('notifications.offer')} action={actions}>
            {t('notifications.discreet')}
        </Note>
    );
}
