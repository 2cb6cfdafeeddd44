import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui';

import { OfflineContext } from './offlineContext';

/** Goes above a button that changes something: why it is disabled, or why its last try failed. */
export function FailureNote({ error, title }: { error: Error | null; title?: string }): ReactElement | null {
    const { t } = useTranslation();
    const isOffline = use(OfflineContext);
    if (error) {
        return (
            <Note tone="danger" title={title}>
                {error.message}
            </Note>
        );
    }
    return isOffline ? <Note tone="warning" icon={WifiOff} title={t('common.offlineTitle')} /> : null;
}
