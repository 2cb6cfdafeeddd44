import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsyncedEntriesWarning } from '@/components/journal/UnsyncedEntriesWarning';
import { UnsentMessagesWarning } from '@/components/messages/UnsentMessagesWarning';
import { UnsentAnswerWarning } from '@/components/safety/DeliveryNote';
import { Button, Dialog } from '@/components/ui';
import { useLogOut } from '@/hooks/useAuth';

interface ILogOutDialogProps {
    isOpen: boolean;
    onClose: () => void;
}

export function LogOutDialog({ isOpen, onClose }: ILogOutDialogProps): ReactElement {
    const { t } = useTranslation();
    const logOut = useLogOut();

    return (
        <Dialog
            isOpen={isOpen}
            onClose={onClose}
            icon={LogOut}
            tone="danger"
            title={t('account.logOutTitle')}
            body={t('account.logOutBody')}
            actions={
                <>
                    <Button label={t('common.cancel')} onPress={onClose} />
                    <Button
                        label={t('account.logOut')}
                        variant="danger-soft"
                        isBusy={logOut.isPending}
                        onPress={() => logOut.mutate(undefined)}
                    />
                </>
            }
        >
            <UnsentAnswerWarning />
            <UnsyncedEntriesWarning />
            <UnsentMessagesWarning />
        </Dialog>
    );
}
