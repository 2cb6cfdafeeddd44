import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '@/components/app';
import { Button, Card, ListRow, RowGroup, SectionLabel } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { DeletionRow } from '@/screens/privacy/DeletionRow';
import { DownloadRow } from '@/screens/privacy/DownloadRow';

import { CareRows } from './CareRows';
import { Identity } from './Identity';
import { LogOutDialog } from './LogOutDialog';
import { NameSheet } from './NameSheet';
import { NotificationRows } from './NotificationRows';
import { PreferenceRows } from './PreferenceRows';
import { SecurityRows } from './SecurityRows';

/** A client's name is among their personal details, which are in the intake wizard until that is sent. */
function EditButton(): ReactElement | null {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const { role, intakeStatus } = useUser();
    const [isRenaming, setIsRenaming] = useState(false);
    if (intakeStatus === 'not_started' || intakeStatus === 'in_progress') return null;

    return (
        <>
            <Button
                label={t('common.edit')}
                accessibilityLabel={t('profile.editName')}
                variant="soft"
                size="sm"
                onPress={() => (role === 'client' ? navigation.navigate('PersonalDetails') : setIsRenaming(true))}
            />
            <NameSheet isOpen={isRenaming} onClose={() => setIsRenaming(false)} />
        </>
    );
}

export function ProfileScreen(): ReactElement {
    const { t } = useTranslation();
    const { role } = useUser();
    const [isLeaving, setIsLeaving] = useState(false);

    return (
        <AppScreen title={t('profile.title')} offlineMessage={t('profile.offline')}>
            <Card>
                <Identity action={<EditButton />} />
            </Card>
            {role === 'client' && <CareRows />}
            <NotificationRows />
            <PreferenceRows />
            <SecurityRows />
            <SectionLabel>{t('account.title')}</SectionLabel>
            <RowGroup>
                {role === 'client' && <DownloadRow />}
                <DeletionRow />
                <ListRow
                    icon={LogOut}
                    title={t('account.logOut')}
                    hasChevron={false}
                    onPress={() => setIsLeaving(true)}
                />
            </RowGroup>
            <LogOutDialog isOpen={isLeaving} onClose={() => setIsLeaving(false)} />
        </AppScreen>
    );
}
