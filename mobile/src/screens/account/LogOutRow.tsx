import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog, ListRow } from '@/components/ui';
import { useLogOut } from '@/hooks/useAuth';

export function LogOutRow(): ReactElement {
    const { t } = useTranslation();
    const [isAsking, setIsAsking] = useState(false);
    const logOut = useLogOut();
    const stay = (): void => setIsAsking(false);

    return (
        <>
            <ListRow
                icon={LogOut}
                title={t('account.logOut')}
                isDanger
                hasChevron={false}
                onPress={() => setIsAsking(true)}
            />
            <Dialog
                isOpen={isAsking}
                onClose={stay}
                icon={LogOut}
                title={t('account.logOutTitle')}
                body={t('account.logOutBody')}
                actions={
                    <>
                        <Button
                            label={t('account.logOut')}
                            variant="danger"
                            isBusy={logOut.isPending}
                            onPress={() => logOut.mutate(undefined)}
                        />
                        <Button label={t('common.cancel')} variant="outline" onPress={stay} />
                    </>
                }
            />
        </>
    );
}
