import { hide as hideSplash } from 'expo-splash-screen';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { EmptyState } from '@/components/feedback';
import { Header, Screen } from '@/components/shell';
import { Button, Overlay } from '@/components/ui';
import { useUnlock } from '@/hooks/lock/useAppLock';

/** An overlay, so that it covers open sheets too. Crisis help opens above it. */
export function LockScreen(): ReactElement {
    const { t } = useTranslation();
    const unlock = useUnlock();

    const askAtOnce = useEffectEvent(() => unlock.mutate(undefined));
    useEffect(() => {
        hideSplash();
        askAtOnce();
    }, []);

    const action = (
        <Button label={t('lock.unlock')} isBusy={unlock.isPending} onPress={() => unlock.mutate(undefined)} />
    );
    return (
        <Overlay label={t('lock.locked')} onClose={() => BackHandler.exitApp()}>
            <Screen header={<Header />} footer={action}>
                <EmptyState icon={LockKeyhole} title={t('lock.locked')} body={t('lock.how')} />
            </Screen>
        </Overlay>
    );
}
