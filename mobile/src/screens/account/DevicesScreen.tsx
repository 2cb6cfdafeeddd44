import type { TDevice } from '@leeward/core/auth/schemas';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '@/components/app';
import { QueryView } from '@/components/feedback';
import { Button, IconTile, ListRow, RowGroup, Text } from '@/components/ui';
import { useDevices, useSignOutDevice } from '@/hooks/account/useDevices';
import { useFormat } from '@/hooks/useFormat';
import { useIsOffline } from '@/hooks/useIsOffline';
import { toast } from '@/stores/toastStore';

import { ConfirmDialog } from './ConfirmDialog';

function SignOutButton({ id, name }: { id: string; name: string }): ReactElement {
    const { t } = useTranslation();
    const isOffline = useIsOffline();
    const [isAsking, setIsAsking] = useState(false);
    const signOut = useSignOutDevice(() => toast.success(t('devices.signedOut')));

    return (
        <>
            <Button
                label={t('devices.signOut')}
                accessibilityLabel={`${t('devices.signOut')}: ${name}`}
                variant="danger-soft"
                size="sm"
                isDisabled={isOffline}
                onPress={() => setIsAsking(true)}
            />
            {isAsking && (
                <ConfirmDialog
                    icon={LogOut}
                    title={t('devices.question', { name })}
                    body={t('devices.consequence')}
                    confirmLabel={t('devices.signOut')}
                    isDanger
                    change={signOut}
                    variables={id}
                    onClose={() => setIsAsking(false)}
                />
            )}
        </>
    );
}

function DeviceRow({ device: { id, name: givenName, lastUsedAt, isThisOne } }: { device: TDevice }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const name = givenName ?? t('devices.unnamed');
    const lastUse = t('devices.lastUsed', {
        day: format.monthDay(lastUsedAt),
        time: format.time(lastUsedAt),
    });

    return (
        <ListRow
            leading={<IconTile icon={MonitorSmartphone} tone={isThisOne ? 'success' : 'neutral'} />}
            title={name}
            subtitle={isThisOne ? t('devices.thisOne') : lastUse}
            subtitleTone={isThisOne ? 'success' : 'muted'}
            aside={!isThisOne && <SignOutButton id={id} name={name} />}
        />
    );
}

export function DevicesScreen(): ReactElement {
    const { t } = useTranslation();
    const devices = useDevices();
    return (
        <AppScreen title={t('devices.title')} onRefresh={devices.refetch}>
            <Text tone="muted" className="px-1">
                {t('devices.purpose')}
            </Text>
            <QueryView query={devices}>
                {(items) => (
                    <RowGroup>
                        {items.map((device) => (
                            <DeviceRow key={device.id} device={device} />
                        ))}
                    </RowGroup>
                )}
            </QueryView>
        </AppScreen>
    );
}
