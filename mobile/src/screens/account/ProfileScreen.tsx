import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '@/components/app';
import { Button, Card, ListRow, RowGroup, SectionLabel } from '@/components/ui';
import { useUser } from '@/hooks/useUser';

import { CareRows } from './CareRows';
import { Identity } from './Identity';
import { LogOutDialog } from './LogOutDialog';
import { NameSheet } from './NameSheet';
import { NotificationRows } from './NotificationRows';
import { PreferenceRows } from './PreferenceRows';
import { SecurityRows } from './SecurityRows';

export function ProfileScreen(): ReactElement {
    const { t } = useTranslation();
    const { role } = useUser();
    const [isRenaming, setIsRenaming] = useState(false);
    const [isLeaving, setIsLeaving] = useState(false);

    const edit = (
        <Button
            label={t('common.edit')}
            accessibilityLabel={t('profile.editName')}
            variant="soft"
            size="sm"
            onPress={() => setIsRenaming(true)}
        />
    );
    return (
        <AppScreen title={t('profile.title')} offlineMessage={t('profile.offline')}>
            <Card>
                <Identity action={edit} />
            </Card>
            {role === 'client' && <CareRows />}
            <NotificationRows />
            <PreferenceRows />
            <SecurityRows />
            <SectionLabel>{t('account.title')}</SectionLabel>
            <RowGroup>
                <ListRow
                    icon={LogOut}
                    title={t('account.logOut')}
                    hasChevron={false}
                    onPress={() => setIsLeaving(true)}
                />
            </RowGroup>
            <NameSheet isOpen={isRenaming} onClose={() => setIsRenaming(false)} />
            <LogOutDialog isOpen={isLeaving} onClose={() => setIsLeaving(false)} />
        </AppScreen>
    );
}
