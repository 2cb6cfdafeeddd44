import { hide as hideSplash } from 'expo-splash-screen';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { EmptyState } from '@/components/feedback';
import { Header, Screen } from '@/components/shell';
import { Button, Overlay } from '@/components/ui';
import { useUnlock } from '@/hooks/lock/useAppLock';
import { LogOutDialog } from '@/screens/account/LogOutDialog';

/** An overlay, so that it covers open sheets too. Crisis help opens above it. */
export function LockScreen(): ReactElement {
    const { t } = useTranslation();
    const unlock = useUnlock();
    const [isLeaving, setIsLeaving] = useState(false);

    const askAtOnce = useEffectEvent(() => unlock.mutate(undefined));
    useEffect(() => {
        hideSplash();
        askAtOnce();
    }, []);

    const actions = (
        <>
            <Button label={t('lock.unlock')} isBusy={unlock.isPending} onPress={() => unlock.mutate(undefined)} />
            <Button label={t('account.logOut')} variant="ghost" onPress={() => setIsLeaving(true)} />
        </>
    );
    return (
        <Overlay label={t('lock.locked')} onClose={() => BackHandler.exitApp()}>
            <Screen header={<Header />} footer={actions}>
                <EmptyState icon={LockKeyhole} title={t('lock.locked')} body={t('lock.how')} />
            </Screen>
            <LogOutDialog isOpen={isLeaving} onClose={() => setIsLeaving(false)} />
        </Overlay>
    );
}
