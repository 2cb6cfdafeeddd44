import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '@/components/app';
import { QueryView } from '@/components/feedback';
import { Note, Text } from '@/components/ui';
import { useDeletion } from '@/hooks/usePrivacy';

import { Consequences } from './Consequences';
import { RequestButton, WithdrawButton } from './DeletionButtons';

export function DeletionScreen(): ReactElement {
    const { t } = useTranslation();
    const deletion = useDeletion();
    const request = deletion.data?.request;
    const action =
        request === null ? (
            <RequestButton />
        ) : (
            request?.status === 'received' && <WithdrawButton requestId={request.id} />
        );

    return (
        <AppScreen title={t('privacy.deletion.title')} footer={action}>
            <QueryView query={deletion}>
                {({ retentionYears }) => (
                    <>
                        {request ? (
                            <Note tone="warning" title={t(`privacy.status.${request.status}`)}>
                                {t('privacy.deletion.next')}
                            </Note>
                        ) : (
                            <Text tone="muted">{t('privacy.deletion.intro')}</Text>
                        )}
                        <Consequences retentionYears={retentionYears} />
                    </>
                )}
            </QueryView>
        </AppScreen>
    );
}
