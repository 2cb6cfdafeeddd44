import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useAnnouncement } from '@/components/ui';

import { EmptyState } from './EmptyState';

interface IErrorStateProps {
    onRetry: () => void;
    title?: string;
    message?: string;
    isOffline?: boolean;
    isCompact?: boolean;
    className?: string;
}

export function ErrorState({ onRetry, title, message, isOffline, ...layout }: IErrorStateProps): ReactElement {
    const { t } = useTranslation();
    const heading = title ?? t(isOffline ? 'common.offlineTitle' : 'common.errorTitle');
    useAnnouncement(heading);

    return (
        <EmptyState
            icon={isOffline ? WifiOff : CloudAlert}
            title={heading}
            body={message ?? t(isOffline ? 'common.offlineBody' : 'common.errorBody')}
            action={<Button label={t('common.retry')} icon={RotateCw} variant="soft" onPress={onRetry} />}
            {...layout}
        />
    );
}
