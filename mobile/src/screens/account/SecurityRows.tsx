import { IDLE_LIMIT } from '@leeward/core/auth/policy';
import type { TAddressKind } from '@leeward/core/auth/schemas';
import { spellAddress } from '@leeward/core/auth/typedAddress';
import { MINUTE } from '@leeward/core/time/units';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Hint, ListRow, RowGroup, SectionLabel, SwitchRow, type TIcon } from '@/components/ui';
import { useSetAppLock } from '@/hooks/lock/useAppLock';
import { useCanText } from '@/hooks/useAuth';
import { usePreference } from '@/hooks/usePreference';
import { useUser } from '@/hooks/useUser';
import { canAskForOwner } from '@/native/screenLock';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { toast } from '@/stores/toastStore';

function AddressRow({ kind, icon }: { kind: TAddressKind; icon: TIcon }): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const address = spellAddress({ [kind]: useUser()[kind] });
    return (
        <ListRow
            icon={icon}
            title={t(`addresses.${kind}.title`)}
            subtitle={address}
            value={address ? undefined : t('addresses.add')}
            onPress={() => navigation.navigate('SignInAddress', { kind })}
        />
    );
}

function AppLockSwitch(): ReactElement {
    const { t } = useTranslation();
    const [hasAppLock] = usePreference('hasAppLock');
    const setAppLock = useSetAppLock();
    const change = (isOn: boolean): void =>
        setAppLock.mutate(isOn, {
            onSuccess: (isPossible) => isPossible || toast.error(t('lock.needsPasscode')),
            onError: ({ message }) => toast.error(message),
        });
    return (
        <SwitchRow
            icon={LockKeyhole}
            title={t('lock.title')}
            subtitle={t('lock.offer')}
            value={hasAppLock}
            onChange={change}
        />
    );
}

export function SecurityRows(): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const { role, phone } = useUser();
    const hasPhoneRow = useCanText() === true || phone !== null;

    return (
        <>
            <SectionLabel>{t('profile.security')}</SectionLabel>
            <RowGroup>
                <AddressRow kind="email" icon={Mail} />
                {hasPhoneRow && <AddressRow kind="phone" icon={Smartphone} />}
                <ListRow
                    icon={MonitorSmartphone}
                    title={t('devices.title')}
                    onPress={() => navigation.navigate('Devices')}
                />
                {role === 'client' && canAskForOwner() && <AppLockSwitch />}
            </RowGroup>
            {role === 'provider' && (
                <Hint icon={LockKeyhole} className="px-1">
                    {t(canAskForOwner() ? 'lock.whenIdle' : 'lock.whenIdleInBrowser', { minutes: IDLE_LIMIT / MINUTE })}
                </Hint>
            )}
        </>
    );
}
