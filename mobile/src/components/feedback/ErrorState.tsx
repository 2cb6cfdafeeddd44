import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

import { EmptyState } from './EmptyState';
import { useOutage } from './useOutage';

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
    const outage = useOutage();
    const usual = isOffline
        ? { ...outage, body: outage.advice ?? t('common.offlineBody') }
        : { icon: CloudAlert, title: t('common.errorTitle'), body: t('common.errorBody') };

    return (
        <EmptyState
            icon={usual.icon}
            title={title ?? usual.title}
            isSpoken
            body={message ?? usual.body}
            action={<Button label={t('common.retry')} icon={RotateCw} variant="soft" onPress={onRetry} />}
            {...layout}
        />
    );
}
