import Globe from 'lucide-react-native/icons/globe';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Hospital from 'lucide-react-native/icons/hospital';
import LogOut from 'lucide-react-native/icons/log-out';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionWords } from '@/components/appointments';
import { ListRow, RowGroup, Sheet } from '@/components/ui';
import { useClinic } from '@/hooks/useClinic';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useUser';
import { capitalized } from '@/i18n/format';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Identity } from './Identity';

function Details(): ReactElement {
    const { t } = useTranslation();
    const { provider } = useUser();
    const { providerName } = useSessionWords();
    const clinicName = useClinic().data?.name;
    const zoneName = capitalized(useFormat().zoneName(useNow()));
    return (
        <RowGroup variant="panel">
            {provider && (
                <ListRow icon={HeartHandshake} title={t('account.provider')} subtitle={providerName(provider)} />
            )}
            {!!clinicName && <ListRow icon={Hospital} title={t('account.clinic')} subtitle={clinicName} />}
            <ListRow icon={Globe} title={t('account.timeZone')} subtitle={zoneName} />
        </RowGroup>
    );
}

interface IAccountSheetProps {
    isOpen: boolean;
    onClose: () => void;
    onLogOut: () => void;
}

export function AccountSheet({ onLogOut, ...sheet }: IAccountSheetProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const openProfile = (): void => {
        sheet.onClose();
        navigation.navigate('Profile');
    };
    return (
        <Sheet title={t('account.title')} {...sheet}>
            <Identity />
            <Details />
            <RowGroup variant="panel">
                <ListRow icon={Settings} title={t('profile.title')} onPress={openProfile} />
                <ListRow icon={LogOut} title={t('account.logOut')} isDanger hasChevron={false} onPress={onLogOut} />
            </RowGroup>
        </Sheet>
    );
}
