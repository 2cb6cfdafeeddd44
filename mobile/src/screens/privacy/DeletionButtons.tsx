import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog, Note } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRequestDeletion, useWithdrawDeletion } from '@/hooks/usePrivacy';

export function RequestButton(): ReactElement {
    const { t } = useTranslation();
    const isOffline = useIsOffline();
    const request = useRequestDeletion();
    const [isAsking, setIsAsking] = useState(false);
    const close = (): void => setIsAsking(false);

    return (
        <>
            <Button
                variant="danger-soft"
                label={t('privacy.deletion.request')}
                isDisabled={isOffline}
                onPress={() => setIsAsking(true)}
            />
            <Dialog
                isOpen={isAsking}
                onClose={close}
                icon={Trash}
                tone="danger"
                title={t('privacy.deletion.confirmTitle')}
                body={t('privacy.deletion.confirmBody')}
                actions={
                    <>
                        <Button label={t('privacy.deletion.keep')} onPress={close} />
                        <Button
                            variant="danger-soft"
                            label={t('privacy.deletion.send')}
                            isBusy={request.isPending}
                            onPress={() => request.mutate(undefined, { onSuccess: close })}
                        />
                    </>
                }
            >
                {request.error && <Note tone="danger">{request.error.message}</Note>}
            </Dialog>
        </>
    );
}

export function WithdrawButton({ requestId }: { requestId: string }): ReactElement {
    const { t } = useTranslation();
    const isOffline = useIsOffline();
    const withdraw = useWithdrawDeletion();
    return (
        <>
            {withdraw.error && <Note tone="danger">{withdraw.error.message}</Note>}
            <Button
                variant="outline"
                label={t('privacy.deletion.withdraw')}
                isBusy={withdraw.isPending}
                isDisabled={isOffline}
                onPress={() => withdraw.mutate(requestId)}
            />
        </>
    );
}
